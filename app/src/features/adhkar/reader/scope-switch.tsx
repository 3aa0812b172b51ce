import { useAtomValue, useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';

import type { RoutineId } from '../../../domain/adhkar/categories';
import { SCOPES } from '../../../domain/adhkar/reader-settings';
import { getScopeAtom, selectScopeAtom } from '../../../state/adhkar/reader-settings';
import { getScopeMinutesAtoms } from '../../../state/adhkar/remaining-time';
import { useLocale } from '../../../state/settings/locale';
import { SegmentedControl } from '../../../ui/controls/segmented-control';
import { formatRemainingTime } from '../format-progress';

/** Chooses between the essentials and all adhkar of a routine, each with the time that is left. */
export function ScopeSwitch({ routineId }: { routineId: RoutineId }): ReactNode {
  const { t, formatDetails } = useLocale();
  const selectScope = useSetAtom(selectScopeAtom);
  const minutesAtoms = getScopeMinutesAtoms(routineId);
  const minutes = { essentials: useAtomValue(minutesAtoms.essentials), all: useAtomValue(minutesAtoms.all) };
  return (
    <SegmentedControl
      label={t('adhkar.scopes.label')}
      options={SCOPES.map((value) => ({
        value,
        label: formatDetails([t(`adhkar.scopes.${value}`), formatRemainingTime(minutes[value], t)]),
      }))}
      value={useAtomValue(getScopeAtom(routineId))}
      onChange={(scope) => selectScope(routineId, scope)}
    />
  );
}
