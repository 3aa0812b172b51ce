import { getHadithDhikr } from '@remembrance/content/adhkar/catalog';
import { useAtomValue, useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';

import type { TasbihPhrase } from '../../domain/tasbih/phrase';
import { getSequencePosition, SEQUENCE_STEPS, type SequenceId } from '../../domain/tasbih/sequence';
import { getTallyProgress } from '../../domain/tasbih/tally';
import { useLocale } from '../../state/settings/locale';
import { getPhraseWording } from '../../state/tasbih/phrases';
import { getSequenceTapCountAtom, incrementSequenceAtom } from '../../state/tasbih/sequences';
import { getTallyAtom, incrementTallyAtom } from '../../state/tasbih/tallies';
import { CounterLayout } from './counter-layout';
import { PhraseCaption } from './phrase-caption';
import { PhraseMeaning } from './phrase-meaning';

export function PhraseCounter({ phrase }: { phrase: TasbihPhrase }): ReactNode {
  const { t, formatNumber } = useLocale();
  const tally = useAtomValue(getTallyAtom(phrase.id));
  const incrementTally = useSetAtom(incrementTallyAtom);
  const { count, roundCount } = getTallyProgress(tally, phrase.target);
  return (
    <CounterLayout
      selectedId={phrase.id}
      text={phrase.text}
      caption={<PhraseCaption phrase={phrase} />}
      count={count}
      target={phrase.target}
      stats={[
        { label: t('tasbih.rounds'), value: formatNumber(roundCount) },
        { label: t('tasbih.session'), value: formatNumber(tally.sessionCount) },
        { label: t('tasbih.lifetime'), value: formatNumber(tally.lifetimeCount) },
      ]}
      onTap={() => incrementTally(phrase)}
    />
  );
}

export function SequenceCounter({ sequenceId }: { sequenceId: SequenceId }): ReactNode {
  const { t, language, formatNumber } = useLocale();
  const tapCount = useAtomValue(getSequenceTapCountAtom(sequenceId));
  const incrementSequence = useSetAtom(incrementSequenceAtom);
  const { phraseId, stepIndex, count, target, roundCount } = getSequencePosition(sequenceId, tapCount);
  const { text, meaning } = getPhraseWording(getHadithDhikr(phraseId), language);
  const stepText = t('adhkar.progress.partial', {
    done: stepIndex + 1,
    total: SEQUENCE_STEPS[sequenceId].length,
  });
  return (
    <CounterLayout
      selectedId={sequenceId}
      text={text}
      caption={<PhraseMeaning meaning={meaning} />}
      count={count}
      target={target}
      stats={[
        { label: t('tasbih.rounds'), value: formatNumber(roundCount) },
        { label: t('tasbih.session'), value: formatNumber(tapCount) },
        { label: t('tasbih.step'), value: stepText },
      ]}
      onTap={() => incrementSequence(sequenceId)}
    />
  );
}
