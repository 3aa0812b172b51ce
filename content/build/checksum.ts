import { createHash } from 'node:crypto';

export function calculateSha256(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}

export function assertSha256(sourceName: string, content: string | Uint8Array, expectedSha256: string): void {
  const actualSha256 = calculateSha256(content);
  if (actualSha256 !== expectedSha256)
    throw new Error(`Expected SHA-256 ${expectedSha256} for ${sourceName}, received ${actualSha256}`);
}
