import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BackupFiles } from '../../services/backup-services';

export const backupFiles: BackupFiles = {
  async shareFile(fileName, text) {
    // The file stays in the cache directory, because the receiving app can read it after shareAsync resolves.
    const file = new File(Paths.cache, fileName);
    await file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async pickFile() {
    // Mail and messaging apps save a JSON file under other MIME types, so every type is allowed.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (assets?.[0] === undefined) return null;
    const file = new File(assets[0].uri);
    return { byteCount: file.size, readBytes: () => file.bytes() };
  },
};
