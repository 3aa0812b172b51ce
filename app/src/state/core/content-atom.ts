import type { ContentReader } from '@remembrance/content/files/content-reader';
import type { Getter } from 'jotai/vanilla';

import { createResourceAtom, type ResourceAtom } from './resource-atom';
import { servicesAtom } from './services';

/** Creates a resource atom of bundled content. It logs a failed read under `contentName`. */
export function createContentAtom<Value>(
  contentName: string,
  load: (reader: ContentReader, get: Getter) => Promise<Value>,
): ResourceAtom<Value> {
  return createResourceAtom((get) => {
    const { contentReader, logger } = get(servicesAtom);
    return load(contentReader, get).catch((error: unknown) => {
      logger.logError(`Reading ${contentName} failed`, error);
      throw error;
    });
  });
}
