import path from 'node:path';

/** Returns the directory that the import fills and the server serves at /media/. */
export function getMediaDirectory(): string {
  return path.resolve(process.env.MEDIA_DIRECTORY ?? path.join(__dirname, '../../media'));
}
