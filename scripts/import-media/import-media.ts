import type { Edition } from '@remembrance/content/types/edition';

import { addRecording, addVoice } from './catalog-file';
import { describeError } from './describe-error';
import type { ImportContext } from './import-context';
import { importAudio, importTimings } from './import-recording';
import { importVoice } from './import-voice';
import type { Manifest, ReciterEntry, VoiceEntry } from './manifest';
import { publishEdition } from './publish-edition';
import { readImportFile } from './read-import-file';

export interface ImportSelection extends Manifest {
  surahs: number[];
  editions?: Edition[];
}

interface ImportJob {
  label: string;
  runJob: () => Promise<void>;
}

function createVoiceJob(voice: VoiceEntry, context: ImportContext): ImportJob {
  return {
    label: `voice ${voice.id}`,
    async runJob() {
      await importVoice(voice, context);
      await addVoice(context.mediaDirectory, voice);
    },
  };
}

function createEditionJob(edition: Edition, context: ImportContext): ImportJob {
  return {
    label: `edition ${edition.id}`,
    runJob: () =>
      publishEdition(edition, context.mediaDirectory, (importFile) => readImportFile(importFile, context)),
  };
}

function createSurahJob(reciter: ReciterEntry, surah: number, context: ImportContext): ImportJob {
  const { id, timingsSource } = reciter;
  return {
    label: `${id} surah ${surah}`,
    async runJob() {
      const recording = await importAudio(reciter, surah, context);
      await addRecording(context.mediaDirectory, reciter, recording);
      if (timingsSource === undefined || recording.hasTimings) return;
      const timedRecording = await importTimings({ id, timingsSource }, recording, context).catch(
        (cause: unknown) => {
          throw new Error('Published without verse timings', { cause });
        },
      );
      await addRecording(context.mediaDirectory, reciter, timedRecording);
    },
  };
}

/**
 * Imports each voice, edition and surah of `selection`, and lists it in its catalog as soon as it is published. One
 * failure does not stop the others. Returns a description of each failure.
 */
export async function importMedia(
  { adhanVoices, editions = [], reciters, surahs }: ImportSelection,
  context: ImportContext,
): Promise<string[]> {
  const jobs = [
    ...adhanVoices.map((voice) => createVoiceJob(voice, context)),
    ...editions.map((edition) => createEditionJob(edition, context)),
    ...reciters.flatMap((reciter) => surahs.map((surah) => createSurahJob(reciter, surah, context))),
  ];
  const failures: string[] = [];
  for (const [index, { label, runJob }] of jobs.entries()) {
    context.logLine(`[${index + 1}/${jobs.length}] ${label}`);
    try {
      await runJob();
    } catch (error) {
      context.logLine(`  ${describeError(error)}`);
      failures.push(`${label}: ${describeError(error)}`);
    }
  }
  return failures;
}
