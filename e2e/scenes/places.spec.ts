import { EMPTY_MOSQUE } from '../../app/src/domain/mosque/mosque';
import { getDefaultPrayerSettings, NO_OFFSETS } from '../../app/src/domain/prayer/prayer-settings';
import { defineScene } from '../support/define-scene';

defineScene('location-namesakes', async ({ openApp, page }) => {
  await openApp('location');
  await page.getByRole('searchbox').fill('Aurangabad');
  await page.getByText(/Bihar/).first().waitFor();
});
defineScene('location-coordinates-pasted', async ({ openApp, page, t }) => {
  await openApp('location/coordinates');
  await page.getByLabel(t('location.coordinates.latitude.label')).fill(`28°54'10"N 25°30'31"E`);
  await page.getByText(t('location.coordinates.timeZoneHint')).waitFor();
});
defineScene('home-remote-position', async ({ openApp, page, pressControl, t }) => {
  await openApp('location', { fakes: { geolocation: { position: { latitude: 25.3, longitude: 34.6 } } } });
  await pressControl(t('location.useGps'));
  await page.getByRole('searchbox', { name: t('location.search') }).waitFor({ state: 'hidden' });
});
defineScene('home-restored-place', async ({ openApp, page, t }) => {
  const settings = { ...getDefaultPrayerSettings('EG'), offsets: { ...NO_OFFSETS, fajr: -2, isha: 7 } };
  const storedValues = {
    savedPlaces: [{ id: 'restored', departureState: { settings, isOfferPending: false } }],
    'mosques/restored': { ...EMPTY_MOSQUE, iqamahRules: { asr: { kind: 'delay', minutes: 15 } } },
  };
  await openApp('', { storedValues });
  await page.getByRole('button', { name: t('myMosque.unlinked.accept') }).scrollIntoViewIfNeeded();
});
