import manifest from '../../media/manifest.json';
import type { AdhanVoice, ManifestReciter } from '../types/media';

export const ADHAN_VOICES: AdhanVoice[] = manifest.adhanVoices;

export const MANIFEST_RECITERS = manifest.reciters as ManifestReciter[];
