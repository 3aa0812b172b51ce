import { useAtomValue, useSetAtom } from 'jotai/react';
import { useState, type ReactNode } from 'react';

import { parseNumberInput } from '../../domain/input/parse-number-input';
import { CUSTOM_ANGLE_RANGE } from '../../domain/prayer/prayer-settings';
import { useTimesDescription } from '../../state/prayer/use-times-preview';
import { useLocale } from '../../state/settings/locale';
import { prayerSettingsAtom, updatePrayerSettingsAtom } from '../../state/settings/settings';
import { Button } from '../../ui/controls/button';
import { TextField } from '../../ui/controls/text-field';
import { Banner } from '../../ui/feedback/banner';

function parseAngle(text: string): number | null {
  const angle = parseNumberInput(text.replace('°', ''));
  return angle !== null && angle >= CUSTOM_ANGLE_RANGE.min && angle <= CUSTOM_ANGLE_RANGE.max ? angle : null;
}

export function CustomAnglesForm({ onSaved }: { onSaved: () => void }): ReactNode {
  const { t, formatNumber } = useLocale();
  const { customAngles } = useAtomValue(prayerSettingsAtom);
  const updateSettings = useSetAtom(updatePrayerSettingsAtom);
  const describeTimes = useTimesDescription();
  const [texts, setTexts] = useState({
    fajr: formatNumber(customAngles.fajr),
    isha: formatNumber(customAngles.isha),
  });

  const fajr = parseAngle(texts.fajr);
  const isha = parseAngle(texts.isha);
  const changes =
    fajr === null || isha === null ? null : ({ method: 'Custom', customAngles: { fajr, isha } } as const);
  const description = changes && describeTimes(changes, ['fajr', 'isha']);

  const saveAngles = (): void => {
    if (changes === null) return;
    updateSettings(changes);
    onSaved();
  };

  return (
    <>
      {(['fajr', 'isha'] as const).map((name) => (
        <TextField
          key={name}
          label={t(`settings.calculation.${name}Angle`)}
          hint={t('settings.calculation.angleHint')}
          error={
            parseAngle(texts[name]) === null
              ? t('settings.calculation.angleError', CUSTOM_ANGLE_RANGE)
              : undefined
          }
          value={texts[name]}
          onChangeText={(text) => setTexts({ ...texts, [name]: text })}
          inputMode="decimal"
          maxLength={8}
        />
      ))}
      {typeof description === 'string' && (
        <Banner tone="success" title={t('calendar.today')} message={description} />
      )}
      <Button label={t('common.save')} isDisabled={changes === null} onPress={saveAngles} />
    </>
  );
}
