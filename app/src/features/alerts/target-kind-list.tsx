import type { ReactNode } from 'react';

import { ITEM_KINDS, PHRASE_KINDS } from '../../domain/reminders/reminder';
import { useRootNavigation } from '../../routes/root-routes';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { PhraseCard } from './phrase-card';
import { TARGET_KIND_ICONS } from './reminder-icons';
import { useSelectTarget } from './use-select-target';

/** The first level of the choice of a reminder's target. */
export function TargetKindList(): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  const selectTarget = useSelectTarget();
  return (
    <>
      {PHRASE_KINDS.map((kind) => (
        <Touchable
          key={kind}
          aria-label={t(`reminders.kinds.${kind}`)}
          onPress={() => selectTarget({ kind })}
        >
          <PhraseCard kind={kind} />
        </Touchable>
      ))}
      <ListSection title={t('reminders.form.otherTargets')}>
        {ITEM_KINDS.map((kind) => (
          <ListRow
            key={kind}
            icon={TARGET_KIND_ICONS[kind]}
            title={t(`reminders.kinds.${kind}`)}
            onPress={() => navigation.push('ReminderTarget', { kind })}
          />
        ))}
        <ListRow
          icon={TARGET_KIND_ICONS.custom}
          title={t('reminders.kinds.custom')}
          hasCaret={false}
          onPress={() => selectTarget({ kind: 'custom' })}
        />
      </ListSection>
    </>
  );
}
