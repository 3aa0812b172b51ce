import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { getToneFileName, TONE_IDS } from '../../app/src/domain/alerts/tones';
import { synthesizeTone } from './synthesize-tone';
import { TONE_NOTES } from './tone-definitions';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../app/assets/sounds');

for (const toneId of TONE_IDS) {
  const file = synthesizeTone(TONE_NOTES[toneId]);
  writeFileSync(path.join(OUTPUT_DIRECTORY, getToneFileName(toneId)), file);
  console.log(`${getToneFileName(toneId)}: ${file.length} bytes`);
}
