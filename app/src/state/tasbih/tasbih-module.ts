import type { StateModule } from '../core/state-module';
import { selectedPhraseIdAtom, storedPhrasesAtom } from './phrases';
import { sequenceTapCounts } from './sequences';
import { tallies } from './tallies';

export const tasbihModule: StateModule = {
  storedDefinitions: [
    storedPhrasesAtom.definition,
    selectedPhraseIdAtom.definition,
    tallies.definition,
    sequenceTapCounts.definition,
  ],
};
