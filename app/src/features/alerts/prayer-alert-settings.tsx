import { getAdhanFileNames } from '@remembrance/content/media/adhan-file-names';
import { useAtomValue, useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';

import { ADVANCE_REMINDER_RANGE } from '../../domain/adhan/adhan-settings';
import { listPrayerVoices } from '../../domain/adhan/adhan-voices';
import { TONE_IDS } from '../../domain/alerts/tones';
import type { PrayerName } from '../../domain/prayer/prayer-times';
import {
  adhanSettingsAtom,
  bundledVoicesAtom,
  getPrayerVoiceAtom,
  updateAdhanSettingAtom,
} from '../../state/adhan/adhan-settings';
import { useServices } from '../../state/core/services';
import { useLocale } from '../../state/settings/locale';
import { ListSection } from '../../ui/lists/list-section';
import { StepperRow } from '../../ui/lists/stepper-row';
import { SwitchRow } from '../../ui/lists/switch-row';
import { AdhanModePicker } from './adhan-mode-picker';
import { PermissionBanner } from './permission-banner';
import { SoundRow, ToneRow } from './sound-row';

/** The mode, sound and advance reminder of one prayer. */
export function PrayerAlertSettings({ prayer }: { prayer: PrayerName }): ReactNode {
  const { t, localize } = useLocale();
  const { platform } = useServices().notifications;
  const { mode, toneId, fullLength, soundsWhenSilent, advanceMinutes } =
    useAtomValue(adhanSettingsAtom)[prayer];
  const voice = useAtomValue(getPrayerVoiceAtom(prayer));
  const voices = listPrayerVoices(prayer, useAtomValue(bundledVoicesAtom));
  const updateSetting = useSetAtom(updateAdhanSettingAtom);

  const playsVoice = mode === 'adhan' && voice !== null;
  const lacksVoices = mode === 'adhan' && voice === null;
  const voiceOptions = voices.map(({ id, name }) => ({
    id,
    title: localize(name),
    fileName: getAdhanFileNames(id).full,
  }));

  return (
    <>
      <AdhanModePicker
        label={t('adhan.mode')}
        value={mode}
        onChange={(value) => updateSetting(prayer, { mode: value })}
      />
      {mode !== 'off' && (
        <ListSection footer={playsVoice && platform === 'ios' ? t('adhan.clipHint') : undefined}>
          {playsVoice && (
            <SoundRow
              title={t('adhan.voice')}
              options={voiceOptions}
              value={voice.id}
              onChange={(voiceId) => updateSetting(prayer, { voiceId })}
            />
          )}
          {(mode === 'tone' || lacksVoices) && (
            <ToneRow
              title={t('alerts.sound')}
              soundIds={TONE_IDS}
              value={toneId}
              notice={lacksVoices ? t('adhan.noVoices') : undefined}
              onChange={(value) => updateSetting(prayer, { toneId: value })}
            />
          )}
          {playsVoice && platform === 'android' && (
            <SwitchRow
              title={t('adhan.fullLength')}
              subtitle={t('adhan.fullLengthHint')}
              value={fullLength}
              onChange={(value) => updateSetting(prayer, { fullLength: value })}
            />
          )}
          {mode !== 'silent' && platform === 'android' && (
            <SwitchRow
              title={t('adhan.soundsWhenSilent')}
              subtitle={t('adhan.soundsWhenSilentHint')}
              value={soundsWhenSilent}
              onChange={(value) => updateSetting(prayer, { soundsWhenSilent: value })}
            />
          )}
          <StepperRow
            {...ADVANCE_REMINDER_RANGE}
            title={t('adhan.advance.title')}
            value={advanceMinutes}
            valueText={
              advanceMinutes === 0
                ? t('adhan.advance.none')
                : t('calendar.minutesShort', { minutes: advanceMinutes })
            }
            onChange={(value) => updateSetting(prayer, { advanceMinutes: value })}
          />
        </ListSection>
      )}
      {mode !== 'off' && <PermissionBanner />}
    </>
  );
}
