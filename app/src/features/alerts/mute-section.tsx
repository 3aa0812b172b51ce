import { useAtomValue, useSetAtom } from 'jotai/react';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { useState, type ReactNode } from 'react';

import { addCivilDays } from '../../domain/calendar/civil-date';
import { muteForHourAtom, muteUntilDateAtom } from '../../state/adhan/adhan-mute';
import { useServices } from '../../state/core/services';
import { todayAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { DateRow } from '../../ui/lists/date-row';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { Sheet } from '../../ui/sheets/sheet';

export function MuteSection(): ReactNode {
  const { t, formatDayAndMonth } = useLocale();
  const { toast } = useServices();
  const tomorrow = addCivilDays(useAtomValue(todayAtom), 1);
  const muteForHour = useSetAtom(muteForHourAtom);
  const muteUntilDate = useSetAtom(muteUntilDateAtom);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [pickedDate, setPickedDate] = useState(addCivilDays(tomorrow, 1));
  const resumeDate = pickedDate < tomorrow ? tomorrow : pickedDate;

  const applyMute = (muteAdhan: () => void): void => {
    muteAdhan();
    setIsSheetVisible(false);
    toast.showMessage(t('adhan.mute.active'), 'success');
  };

  return (
    <>
      <ListSection title={t('adhan.mute.title')} footer={t('adhan.mute.hint')}>
        <ListRow
          icon={HourglassMediumIcon}
          title={t('adhan.mute.hour')}
          hasCaret={false}
          onPress={() => applyMute(muteForHour)}
        />
        <ListRow
          icon={MoonIcon}
          title={t('adhan.mute.tomorrow')}
          hasCaret={false}
          onPress={() => applyMute(() => muteUntilDate(tomorrow))}
        />
        <ListRow
          icon={CalendarBlankIcon}
          title={t('adhan.mute.date')}
          onPress={() => setIsSheetVisible(true)}
        />
      </ListSection>
      <Sheet
        isVisible={isSheetVisible}
        title={t('adhan.mute.title')}
        onClose={() => setIsSheetVisible(false)}
        footer={
          <Button
            label={t('adhan.mute.confirm')}
            onPress={() => applyMute(() => muteUntilDate(resumeDate))}
          />
        }
      >
        <ListSection footer={t('adhan.mute.hint')}>
          <DateRow
            title={t('adhan.mute.resumeDate')}
            date={resumeDate}
            minimumDate={tomorrow}
            valueText={formatDayAndMonth(resumeDate)}
            onChange={setPickedDate}
          />
        </ListSection>
      </Sheet>
    </>
  );
}
