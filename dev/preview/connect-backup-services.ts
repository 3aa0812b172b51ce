import type { BackupServices } from '../../app/src/services/backup-services';
import type { FakeServices } from '../fakes/create-fake-services';

export function connectBackupServices(_apiUrl: string, _fakes: FakeServices): Partial<BackupServices> {
  return {};
}
