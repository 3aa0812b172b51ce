import { getAdhanKey } from '@remembrance/api/media-catalog';
import { getAdhanFileNames } from '@remembrance/content/media/adhan-file-names';
import { copyFile } from 'node:fs/promises';
import path from 'node:path';

import { writeAdhanClip, writeFullAdhan } from './adhan-audio';
import type { ImportContext } from './import-context';
import type { VoiceEntry } from './manifest';
import { processSource } from './process-source';
import { publishFile } from './publish-file';

/** Publishes one voice, and derives from the published file the two sounds that the phone build bundles. */
export async function importVoice(voice: VoiceEntry, context: ImportContext): Promise<void> {
  const publishedPath = path.join(context.mediaDirectory, getAdhanKey(voice.id));
  const fileNames = getAdhanFileNames(voice.id);
  const publishClip = (fullAdhanPath: string): Promise<void> =>
    publishFile(path.join(context.soundsDirectory, fileNames.clip), (outputPath) =>
      writeAdhanClip(fullAdhanPath, outputPath),
    );

  await publishFile(publishedPath, async (outputPath) => {
    await processSource(voice.source, context, (sourcePath) => writeFullAdhan(sourcePath, outputPath, voice));
    // A voice without a usable clip stays unpublished, so that its manifest entry can still be corrected.
    await publishClip(outputPath);
  });
  // The voice can be published already while this checkout lacks its sounds.
  await publishClip(publishedPath);
  await publishFile(path.join(context.soundsDirectory, fileNames.full), (outputPath) =>
    copyFile(publishedPath, outputPath),
  );
}
