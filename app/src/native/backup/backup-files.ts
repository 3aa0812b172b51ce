import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BackupFiles, SharedFileType } from '../../services/backup-services';

/** iOS identifies a file's type by its UTI. */
const UNIFORM_TYPE_IDENTIFIERS: Record<SharedFileType, string> = {
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
  'text/calendar': 'com.apple.ical.ics',
};

export const backupFiles: BackupFiles = {
  async shareFile(fileName, text, mimeType) {
    // The file stays in the cache directory, because the receiving app can read it after shareAsync resolves.
    const file = new File(Paths.cache, fileName);
    await file.write(text);
    await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
  },
  async pickFile() {
    // Mail and messaging apps save a file under other MIME types, so every type is allowed.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (assets?.[0] === undefined) return null;
    const file = new File(assets[0].uri);
    return { name: assets[0].name, byteCount: file.size, readBytes: () => file.bytes() };
  },
};
