import { Asset } from 'expo-asset';

import breeze from '../../app/assets/sounds/tone_breeze.wav';
import calm from '../../app/assets/sounds/tone_calm.wav';
import dawn from '../../app/assets/sounds/tone_dawn.wav';
import dew from '../../app/assets/sounds/tone_dew.wav';
import spring from '../../app/assets/sounds/tone_spring.wav';
import { getToneFileName, TONE_IDS, type ToneId } from '../../app/src/domain/alerts/tones';
import type { BundledSounds } from '../../app/src/services/alert-services';

const TONE_ASSETS: Record<ToneId, number> = { breeze, calm, dawn, dew, spring };

/** Gives the tones of `sounds` URLs that the browser can play. */
export function createPreviewSounds(sounds: BundledSounds): BundledSounds {
  return {
    fileNames: sounds.fileNames,
    getUri(fileName) {
      const toneId = TONE_IDS.find((id) => getToneFileName(id) === fileName);
      return toneId ? Asset.fromModule(TONE_ASSETS[toneId]).uri : sounds.getUri(fileName);
    },
  };
}
