import { copyFileSync, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../generated');

/** Returns the absolute path of `filePath` in `packageName`, whether or not the package exports it. */
export function resolvePackageFile(packageName: string, filePath: string): string {
  const candidates = (require.resolve.paths(packageName) ?? []).map((directory) =>
    path.join(directory, packageName, filePath),
  );
  const resolvedPath = candidates.find((candidate) => existsSync(candidate));
  if (resolvedPath === undefined) throw new Error(`${packageName}/${filePath} is not installed; run npm ci`);
  return resolvedPath;
}

function prepareOutputPath(relativePath: string): string {
  const outputPath = path.join(OUTPUT_DIRECTORY, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  return outputPath;
}

export function writeGeneratedText(relativePath: string, text: string): void {
  writeFileSync(prepareOutputPath(relativePath), text);
}

export function writeGeneratedJson(relativePath: string, value: unknown): void {
  writeGeneratedText(relativePath, JSON.stringify(value));
}

export function copyGeneratedFile(sourcePath: string, relativePath: string): void {
  copyFileSync(sourcePath, prepareOutputPath(relativePath));
}
