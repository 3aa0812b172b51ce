import { useIsFocused } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useLayoutEffect, type ReactNode } from 'react';

import type { RouteProps } from '../../routes/root-routes';
import { useScreenWakeLock } from '../../state/core/use-screen-wake-lock';
import { useLocale } from '../../state/settings/locale';
import { openPhraseAtom } from '../../state/tasbih/open-phrase';
import { restorePhrasesAtom, selectedPhraseAtom } from '../../state/tasbih/phrases';
import { selectedSequenceIdAtom } from '../../state/tasbih/sequences';
import { EmptyState } from '../../ui/feedback/empty-state';
import { BeadsIcon } from '../../ui/icons/beads-icon';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { LatticeBackdrop } from './lattice-backdrop';
import { PhraseActions, SequenceActions } from './phrase-actions';
import { PhraseCounter, SequenceCounter } from './tasbih-counters';

export function TasbihScreen({ navigation, route: { params } }: RouteProps<'Tasbih'>): ReactNode {
  const { t } = useLocale();
  const phrase = useAtomValue(selectedPhraseAtom);
  const sequenceId = useAtomValue(selectedSequenceIdAtom);
  const openPhrase = useSetAtom(openPhraseAtom);
  const restorePhrases = useSetAtom(restorePhrasesAtom);
  useScreenWakeLock(useIsFocused());
  useLayoutEffect(() => {
    if (params?.phraseId !== undefined) openPhrase(params.phraseId);
  }, [params, openPhrase]);

  return (
    <Screen backdrop={<LatticeBackdrop />}>
      <ScreenHeader
        title={t('tasbih.title')}
        actionCount={2}
        actions={
          sequenceId ? (
            <SequenceActions sequenceId={sequenceId} />
          ) : (
            phrase && <PhraseActions phrase={phrase} />
          )
        }
      />
      {sequenceId && <SequenceCounter sequenceId={sequenceId} />}
      {!sequenceId && phrase && <PhraseCounter phrase={phrase} />}
      {!sequenceId && !phrase && (
        <ScreenScrollView>
          <EmptyState
            icon={BeadsIcon}
            title={t('tasbih.emptyTitle')}
            message={t('tasbih.emptyMessage')}
            action={{
              icon: PlusIcon,
              label: t('tasbih.addPhrase'),
              onPress: () => navigation.navigate('TasbihPhraseForm'),
            }}
            secondaryAction={{ label: t('tasbih.restorePhrases'), onPress: restorePhrases }}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
