import { atom } from 'jotai/vanilla';

import { servicesAtom } from '../core/services';
import { repositoryAtom } from '../storage/repository';
import { isReloadingAtom } from './launch-links';

/** Reloads the app if it started with the other layout direction, but only once every pending write is stored. */
export const reloadForDirectionAtom = atom(null, async (get, set, isRightToLeft: boolean) => {
  const { layoutDirection, downloader, logger } = get(servicesAtom);
  if (!(await get(repositoryAtom).flushWrites())) return;
  await layoutDirection.reloadIfChanged(isRightToLeft, async () => {
    set(isReloadingAtom, true);
    await Promise.all([
      get(repositoryAtom).flushWrites(),
      // A reload cancels the running tasks on iOS. A paused one keeps its bytes, and the next launch resumes it.
      downloader.pauseAllTasks().catch((error: unknown) => logger.logWarning('pauseAllTasks failed', error)),
    ]);
  });
});
