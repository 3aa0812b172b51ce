import { getMajorCity } from '@remembrance/content/cities/major-cities';

import { createCityLocation } from '../../app/src/domain/location/user-location';
import { defineScene } from '../support/define-scene';

defineScene('onboarding-language', ({ openApp }) => openApp('', { isFirstLaunch: true }));
defineScene('onboarding-location', async ({ openApp, pressControl, t }) => {
  await openApp('', { isFirstLaunch: true });
  await pressControl(t('common.continue'));
});

for (const [state, error] of [
  ['denied', 'permissionDenied'],
  ['disabled', 'servicesDisabled'],
  ['timeout', 'timeout'],
] as const) {
  defineScene(`location-${state}`, async ({ openApp, pressControl, t }) => {
    await openApp('location', { fakes: { geolocation: { error } } });
    await pressControl(t('location.useGps'));
  });
}
defineScene('location-results', async ({ openApp, page, language }) => {
  await openApp('location');
  await page.getByRole('searchbox').fill(language === 'ar' ? 'الم' : 'san');
});
defineScene('location-no-result', async ({ openApp, page }) => {
  await openApp('location');
  await page.getByRole('searchbox').fill('qqqq');
});
defineScene('location-coordinates-valid', async ({ openApp, page, t }) => {
  await openApp('location/coordinates');
  await page.getByLabel(t('location.coordinates.latitude.label')).fill('33.59');
  await page.getByLabel(t('location.coordinates.longitude.label')).fill('-7.61');
});
defineScene('location-coordinates-invalid', async ({ openApp, page, pressControl, t }) => {
  await openApp('location/coordinates');
  await page.getByLabel(t('location.coordinates.latitude.label')).fill('91');
  await pressControl(t('common.save'));
});
defineScene('location-coordinates-discard', async ({ openApp, page, pressControl, t }) => {
  await openApp('location/coordinates');
  await page.getByLabel(t('location.coordinates.latitude.label')).fill('30,05');
  await page.getByLabel(t('location.coordinates.longitude.label')).fill('31.24');
  await pressControl(t('common.back'));
});
defineScene('location-time-zone', ({ openApp }) => openApp('location/time-zone'));
defineScene('location-time-zone-no-result', async ({ openApp, page }) => {
  await openApp('location/time-zone');
  await page.getByRole('searchbox').fill('qqqq');
});

defineScene('settings-more', ({ openApp }) => openApp('more'));
defineScene('settings-prayer-times', ({ openApp }) => openApp('settings/prayer-times'));
defineScene('settings-method', ({ openApp }) => openApp('settings/method'));
defineScene('settings-custom-angles', async ({ openApp, pressControl, t }) => {
  await openApp('settings/method');
  await pressControl(t('settings.methods.Custom'), 'radio');
});
defineScene('settings-hijri', ({ openApp }) => openApp('settings/hijri'));
defineScene('settings-language', ({ openApp }) => openApp('settings/language'));

defineScene('storage-full', async ({ openApp, pressControl, t }) => {
  await openApp('settings/hijri', { fakes: { storage: { isFull: true } } });
  await pressControl(t('settings.hijri.visible'), 'switch');
});
defineScene('storage-unreadable', ({ openApp }) =>
  openApp('', { fakes: { storage: { isUnreadable: true } } }),
);

defineScene('travel-method-offer', ({ openApp }) =>
  openApp('', {
    city: 'Jeddah',
    prayerSettings: { method: 'Egyptian', offsets: { isha: 5 } },
    storedValues: { unofferedCountryCode: 'SA' },
  }),
);
for (const [name, link] of Object.entries({ home: '', qibla: 'qibla' })) {
  defineScene(`travel-stale-position-${name}`, ({ openApp }) => {
    const location = createCityLocation(getMajorCity('Cairo'));
    return openApp(link, {
      storedValues: {
        gpsLocation: { ...location, mode: 'gps', isCityCenter: false, followsDeviceTimeZone: true },
      },
      fakes: { geolocation: { error: 'permissionDenied' } },
    });
  });
}
defineScene('travel-saved-cities', ({ openApp }) => {
  const savedCities = ['Makkah', 'Istanbul'].map((name) => createCityLocation(getMajorCity(name)));
  return openApp('location', { storedValues: { savedCities } });
});

defineScene('mosque-entry', ({ openApp }) => openApp('settings/mosque'));
defineScene('mosque-invalid', async ({ openApp, page, pressControl, t }) => {
  await openApp('settings/mosque');
  await page.getByRole('textbox', { name: t('prayer.names.fajr') }).fill('5:22');
  await page.getByRole('textbox', { name: t('prayer.names.dhuhr') }).fill('12:75');
  await pressControl(t('mosque.findMatch'));
  await page.getByRole('alert').scrollIntoViewIfNeeded();
});
defineScene('mosque-review', async ({ openApp, page, pressControl, t }) => {
  await openApp('settings/mosque');
  await page.getByRole('textbox', { name: t('prayer.names.fajr') }).fill('5:40');
  await page.getByRole('textbox', { name: t('prayer.names.dhuhr') }).fill('1:30');
  await page.getByRole('textbox', { name: t('prayer.names.isha') }).fill('6:40');
  await pressControl(t('mosque.findMatch'));
});
defineScene('mosque-applied', async ({ openApp, page, pressControl, t }) => {
  await openApp('settings/mosque');
  await page.getByRole('textbox', { name: t('prayer.names.isha') }).fill('6:40');
  await pressControl(t('mosque.findMatch'));
  await pressControl(t('mosque.apply'));
});
