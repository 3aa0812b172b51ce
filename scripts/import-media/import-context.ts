import type { DownloadOptions } from './download-file';

export interface ImportContext extends DownloadOptions {
  mediaDirectory: string;
  /** Receives the sounds that the phone build bundles. */
  soundsDirectory: string;
  /** Keeps unfinished downloads between runs. */
  downloadDirectory: string;
  /** Has local copies of the edition files that are not on npm. */
  editionSourceDirectory?: string;
  logLine: (line: string) => void;
}
