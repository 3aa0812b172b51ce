/** Returns Metro's asset module for a bundled file, or undefined for any other `fileId`. */
export function findBundledAsset(fileId: string): number | undefined {
  const loaders: Record<string, () => number> = require('../../generated/assets/index.js');
  return loaders[fileId]?.();
}
