import { EDITIONS } from '@remembrance/content/editions/editions';
import { constants, setPriority } from 'node:os';

import { rejectImportFile } from '../../content/build/editions/edition-builder';
import { getMediaDirectory } from '../../scripts/import-media/media-directory';
import { listPublishedEditions, publishEdition } from '../../scripts/import-media/publish-edition';

// Metro builds the first screen at the same time.
setPriority(constants.priority.PRIORITY_LOW);

const mediaDirectory = getMediaDirectory();
const publishedIds = (await listPublishedEditions(mediaDirectory)).map(({ id }) => id);
for (const edition of EDITIONS) {
  if (edition.delivery === 'npm' && !publishedIds.includes(edition.id))
    await publishEdition(edition, mediaDirectory, rejectImportFile);
}
console.log('The backend serves every edition that comes from npm.');
