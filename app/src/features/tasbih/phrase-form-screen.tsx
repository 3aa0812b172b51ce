import { useAtomValue, useSetAtom } from 'jotai/react';
import { useState, type ReactNode } from 'react';

import { DEFAULT_PHRASE_TARGET, MAX_PHRASE_COUNT } from '../../domain/tasbih/phrase';
import type { RouteProps } from '../../routes/root-routes';
import { useLocale } from '../../state/settings/locale';
import {
  addPhraseAtom,
  canAddPhraseAtom,
  tasbihPhrasesAtom,
  updatePhraseAtom,
} from '../../state/tasbih/phrases';
import { EmptyState } from '../../ui/feedback/empty-state';
import { BeadsIcon } from '../../ui/icons/beads-icon';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { PhraseForm } from './phrase-form';

export function PhraseFormScreen({ navigation, route }: RouteProps<'TasbihPhraseForm'>): ReactNode {
  const { t } = useLocale();
  const phrase = useAtomValue(tasbihPhrasesAtom).find(({ id }) => id === route.params?.phraseId);
  const addPhrase = useSetAtom(addPhraseAtom);
  const updatePhrase = useSetAtom(updatePhraseAtom);
  // Keeps the initial value, so that saving the last allowed phrase does not replace the closing form.
  const [canAddPhrase] = useState(useAtomValue(canAddPhraseAtom));
  return (
    <Screen>
      <ScreenHeader title={t(phrase ? 'tasbih.editPhrase' : 'tasbih.form.addTitle')} />
      {phrase || canAddPhrase ? (
        <PhraseForm
          initialFields={phrase ?? { text: '', target: DEFAULT_PHRASE_TARGET }}
          onSave={(fields) => (phrase ? updatePhrase(phrase.id, fields) : addPhrase(fields))}
        />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon={BeadsIcon}
            title={t('tasbih.fullTitle')}
            message={t('tasbih.fullMessage', { max: MAX_PHRASE_COUNT })}
            action={{ label: t('common.close'), onPress: navigation.goBack }}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
