import { ADHAN_VOICES } from '@remembrance/content/media/media-manifest';

import { resolveVoice } from './adhan-voices';

it('defaults to a Fajr recording for Fajr', () => {
  expect(resolveVoice('fajr', null, ADHAN_VOICES)?.isFajr).toBe(true);
});

it('replaces a Fajr recording that is stored for another prayer', () => {
  expect(resolveVoice('isha', 'doha_fajr', ADHAN_VOICES)?.isFajr).toBe(false);
});

it('replaces a voice that the build lacks with the first voice', () => {
  expect(resolveVoice('isha', 'removed', ADHAN_VOICES)).toBe(ADHAN_VOICES[0]);
});
