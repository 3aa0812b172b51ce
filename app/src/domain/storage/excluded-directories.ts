import { DOWNLOAD_DIRECTORIES } from '../downloads/download-paths';

/** Holds the stored values that have `isDeviceOnly`. Relative to the document directory. */
export const DEVICE_ONLY_DIRECTORY = 'device-only';

/** The phone's own backup and device transfer leave these out. */
export const EXCLUDED_DIRECTORIES = [...DOWNLOAD_DIRECTORIES, DEVICE_ONLY_DIRECTORY];
