import { getCategoryTitle } from '@remembrance/content/adhkar/localized-texts';
import { PERSONAL_CATEGORY_ID } from '@remembrance/content/types/adhkar';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { useState, type ReactNode } from 'react';

import { MAX_PERSONAL_ENTRY_COUNT, type EditableFields } from '../../../domain/adhkar/dhikr-records';
import { useRootNavigation } from '../../../routes/root-routes';
import { addEntryAtom, canAddEntryAtom, updateDhikrAtom } from '../../../state/adhkar/edits';
import { getDhikrAtom, getPlainText } from '../../../state/adhkar/resolved-adhkar';
import { useLocale } from '../../../state/settings/locale';
import { EmptyState } from '../../../ui/feedback/empty-state';
import { CATEGORY_ICONS } from '../../../ui/icons/category-icons';
import { Screen, ScreenScrollView } from '../../../ui/screen/screen';
import { ScreenHeader } from '../../../ui/screen/screen-header';
import { MissingTargetScreen } from '../missing-target-screen';
import { DhikrForm } from './dhikr-form';

const EMPTY_FIELDS: EditableFields = { text: '', repeatTarget: 1, color: null, note: '' };

export function AddDhikrScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  const addEntry = useSetAtom(addEntryAtom);
  // Keeps the initial value, so that saving the last allowed entry does not replace the closing form.
  const [canAddEntry] = useState(useAtomValue(canAddEntryAtom));
  return (
    <Screen>
      <ScreenHeader title={t('adhkar.form.addTitle')} />
      {canAddEntry ? (
        <DhikrForm initialFields={EMPTY_FIELDS} onSave={addEntry} />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon={CATEGORY_ICONS[PERSONAL_CATEGORY_ID]}
            title={t('adhkar.mine.fullTitle')}
            message={t('adhkar.mine.fullMessage', { max: MAX_PERSONAL_ENTRY_COUNT })}
            action={{ label: t('common.close'), onPress: navigation.goBack }}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

export function EditDhikrScreen({ dhikrId }: { dhikrId: string }): ReactNode {
  const { t, language } = useLocale();
  const dhikr = useAtomValue(getDhikrAtom(dhikrId));
  const updateDhikr = useSetAtom(updateDhikrAtom);
  if (dhikr === null) return <MissingTargetScreen />;
  const { title, repeatTarget, color, note } = dhikr;
  return (
    <Screen>
      <ScreenHeader
        title={t('adhkar.form.editTitle')}
        subtitle={getCategoryTitle(dhikr.categoryId, language)}
      />
      <DhikrForm
        initialFields={{ title, text: getPlainText(dhikr), repeatTarget, color, note }}
        notice={dhikr.userText === null ? t('adhkar.form.citationNotice') : undefined}
        onSave={(fields) => updateDhikr(dhikr, fields)}
      />
    </Screen>
  );
}
