import type { ImportFile } from '../../src/types/edition';

export interface BuiltFile {
  /** Lowercase letters, digits, hyphens and dots. */
  name: string;
  content: string | Uint8Array;
}

/** Rejects if the bytes do not have the checksum of `importFile`. */
export type ImportFileReader = (importFile: ImportFile) => Promise<Buffer>;

/** The reader for a build that uses only npm packages. */
export const rejectImportFile: ImportFileReader = ({ url }) =>
  Promise.reject(new Error(`${url} is not on npm, so its edition must have delivery "import"`));
