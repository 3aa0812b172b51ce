import { createTestAlerts, isAdhan } from '../../../test/create-test-alerts';
import { DEFAULT_ADHAN_SETTINGS, migrateAdhanSettings } from '../../domain/adhan/adhan-settings';
import { isAlarmClock } from '../../domain/notifications/notification-request';
import { onboardingStepAtom } from '../settings/settings';
import { muteUntilDateAtom } from './adhan-mute';
import { updateAdhanSettingAtom } from './adhan-settings';

const fakes = { notifications: { platform: 'android' } } as const;
const MIDNIGHT = '2027-01-10T00:00:00+02:00';
const NEXT_AFTERNOON = '2027-01-10T16:00:00+02:00';

const listAlarmPrayers = (deliveries) =>
  deliveries
    .filter(({ channel }) => channel.usage === 'alarm')
    .map(({ prayerReference }) => prayerReference.prayer);

describe('silent mode on Android', () => {
  async function installApp() {
    const alerts = await createTestAlerts({ isFirstLaunch: true, fakes });
    await alerts.runAction(onboardingStepAtom, 'location');
    await alerts.chooseCity('Cairo');
    await alerts.runAction(onboardingStepAtom, 'complete');
    return alerts;
  }

  it('applies to every adhan of a new install', async () => {
    const { deliverUntil } = await installApp();

    const adhans = deliverUntil(NEXT_AFTERNOON).filter(isAdhan);

    expect(adhans.map(({ channel }) => channel.usage)).toEqual(Array(5).fill('notification'));
  });

  it('does not apply to a prayer that is set to sound when silent', async () => {
    const { runAction, deliverUntil } = await installApp();

    await runAction(updateAdhanSettingAtom, 'fajr', { soundsWhenSilent: true });

    expect(listAlarmPrayers(deliverUntil(NEXT_AFTERNOON))).toEqual(['fajr']);
  });

  it('does not apply for an existing user who never changed an alert', async () => {
    const { deliverUntil } = await createTestAlerts({ fakes });

    expect(listAlarmPrayers(deliverUntil(NEXT_AFTERNOON))).toHaveLength(5);
  });

  it('applies to a tone of version 1, and not to its adhan', () => {
    expect(migrateAdhanSettings({ fajr: { mode: 'adhan' }, asr: { mode: 'tone' } })).toMatchObject({
      fajr: { soundsWhenSilent: true },
      asr: { soundsWhenSilent: false },
    });
  });
});

it.each([
  ['an audible', true, [updateAdhanSettingAtom, 'maghrib', { mode: 'adhan' }]],
  ['a silent', false, [updateAdhanSettingAtom, 'maghrib', { mode: 'silent' }]],
  ['a muted', false, [muteUntilDateAtom, '2027-01-10']],
])('schedules %s adhan that overrides silent mode with isAlarmClock %s', async (_kind, expected, action) => {
  const { runAction, deliverUntil } = await createTestAlerts({ fakes });

  await runAction(...action);

  expect(deliverUntil(MIDNIGHT, 'Maghrib').map(isAlarmClock)).toEqual([expected]);
});

it('plays no tone before a prayer whose alert is off', async () => {
  const fajr = { ...DEFAULT_ADHAN_SETTINGS.fajr, mode: 'off', advanceMinutes: 15 };

  const { deliverUntil } = await createTestAlerts({
    storedValues: { adhanSettings: { ...DEFAULT_ADHAN_SETTINGS, fajr } },
  });

  expect(deliverUntil(NEXT_AFTERNOON, 'Fajr')).toEqual([]);
});
