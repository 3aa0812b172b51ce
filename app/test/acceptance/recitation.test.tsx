import { fireEvent, screen } from '@testing-library/react-native';

import { localeAtom } from '../../src/state/settings/locale';
import {
  enterText,
  openTab,
  pressButton,
  pressByRole,
  relaunchApp,
  renderApp,
  runAndSettle,
} from '../render-app';

async function playFatihah(options = {}) {
  const app = await renderApp({ link: 'reciters/husary', ...options });
  await pressButton(/^Listen to Al-Fatihah/);
  return app;
}

/** Every row translates its label, so the calls of `t` show which rows rendered. */
async function spyOnTranslations(loadStore) {
  return jest.spyOn((await loadStore()).get(localeAtom), 't');
}

describe('a downloaded surah', () => {
  it('plays a downloaded surah offline and continues on the lock screen', async () => {
    const { services } = await renderApp({ link: 'reciters' });
    const { audioPlayer, downloader, network, appLifecycle, clock } = services;
    await pressByRole('radio', /^Mahmoud Khalil/);
    await pressButton(/Surahs and downloads/);
    await pressButton('Download Al-Fatihah');
    await runAndSettle(() => downloader.completeRunningTasks());
    await runAndSettle(() => network.setOnline(false));

    await pressButton(/^Listen to Al-Fatihah/);
    await runAndSettle(() => appLifecycle.setForeground(false));
    await runAndSettle(() => clock.advanceBy(30_000));

    expect(audioPlayer.status).toMatchObject({ state: 'playing', positionMs: 30_000 });
    expect(audioPlayer.currentTrack).toEqual({
      uri: 'file:///documents/recitations/husary/1.mp3',
      title: 'Al-Fatihah',
      subtitle: 'Mahmoud Khalil Al-Husary',
    });
  });
});

describe('player', () => {
  it('keeps the mini-player across tabs and advances to the next surah', async () => {
    const { services } = await playFatihah();
    await pressButton('Back');

    await openTab('More');
    await runAndSettle(() => services.clock.advanceBy(71_000));

    expect(screen.getByRole('button', { name: /^Open player: Al-Baqarah/ })).toBeOnTheScreen();
  });

  it('asks for a connection for a surah that is not downloaded', async () => {
    const { services } = await renderApp({ link: 'reciters/husary' });
    await runAndSettle(() => services.network.setOnline(false));

    await pressButton(/^Listen to Al-Fatihah/);

    expect(screen.getByText('Needs connection — download for offline use')).toBeOnTheScreen();
  });

  it('retries audio that was unavailable', async () => {
    const { services } = await playFatihah({ fakes: { mediaSource: { missingSurahs: [1] } } });

    services.mediaSource.missingSurahs = [];
    await pressButton('Try again');

    expect(services.audioPlayer.status.state).toBe('playing');
  });

  it('shows the position of a screen reader’s seek after a restart', async () => {
    const { services } = await playFatihah();
    await pressButton(/^Open player/);
    await fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    await relaunchApp(services, { link: 'player' });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0:10 of 1:10' });
  });

  it('offers no verse repetition for a reciter without timings', async () => {
    await playFatihah({ link: 'reciters/muaiqly' });
    await pressButton(/^Open player/);

    await pressButton('Repeat');

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  it('repeats a range of verses chosen in the player', async () => {
    await playFatihah();
    await pressButton(/^Open player/);
    await pressButton('Repeat');
    await pressByRole('radio', /^A verse or range/);

    await pressButton('Increase: To verse');
    await pressButton('Start repeating');
    await pressButton('Back');

    expect(screen.getByText('Verses 1–2 · Round 1 of 3')).toBeOnTheScreen();
  });

  it('renders only the position line of the reader on a playback tick', async () => {
    const { services, loadStore } = await renderApp({ link: 'quran/67/1' });
    await pressButton(/^Listen/);
    const translate = await spyOnTranslations(loadStore);

    await runAndSettle(() => services.clock.advanceBy(5000));

    expect(new Set(translate.mock.calls.flat())).toEqual(new Set(['player.position']));
  });
});

describe('in the reader', () => {
  it('highlights the playing verse', async () => {
    const { services } = await renderApp({ link: 'quran/67' });

    await pressButton('Listen');
    await runAndSettle(() => services.clock.advanceBy(10_000));

    expect(screen.getByLabelText(/^Verse 2,/)).toBeSelected();
    expect(screen.getByLabelText(/^Verse 1,/)).not.toBeSelected();
  });

  it('turns the mushaf page with the playing verse', async () => {
    const { services } = await renderApp({ link: 'quran/67/12' });
    await pressButton('Show mushaf pages');

    await pressButton('Listen');
    await runAndSettle(() => services.clock.advanceBy(10_000));

    expect(screen.getByText('Juz 29 · Page 563')).toBeOnTheScreen();
  });

  it('stays on a page far from the playing verse', async () => {
    const { services } = await renderApp({ link: 'quran/67' });
    await pressButton('Show mushaf pages');
    await pressButton('Listen');

    await pressButton('Go to page');
    await enterText('Page number', '2');
    await pressButton('Go');
    await runAndSettle(() => services.clock.advanceBy(10_000));

    expect(screen.getByText('Juz 1 · Page 2')).toBeOnTheScreen();
  });
});

describe('downloads', () => {
  it('lists the reciters on a first launch without a connection', async () => {
    await renderApp({ link: 'reciters', fakes: { network: { isConnected: false } } });

    expect(screen.getAllByRole('radio')).toHaveLength(9);
  });

  it('shows the size before it downloads all surahs', async () => {
    const { services } = await renderApp({ link: 'reciters/husary' });

    await pressButton('Download all');

    expect(screen.getByText('Download 998 MB?')).toBeOnTheScreen();
    expect(services.downloader.tasks).toEqual([]);
  });

  it('renders one row for a progress event with 114 downloads queued', async () => {
    const { services, loadStore } = await renderApp({ link: 'reciters/husary' });
    const { downloader } = services;
    await pressButton('Download all');
    await pressButton('Download');
    const translate = await spyOnTranslations(loadStore);

    await runAndSettle(() => downloader.advanceTask(downloader.tasks[1], 0.5));

    expect(screen.getByText('23 MB of 46 MB')).toBeOnTheScreen();
    expect(translate.mock.calls.filter(([key]) => key === 'recitation.listen')).toEqual([
      ['recitation.listen', { name: 'Al-Baqarah' }],
    ]);
  });

  it('deletes a download after a confirmation', async () => {
    const files = { 'recitations/muaiqly/1.mp3': { byteCount: 1_120_000 } };
    await renderApp({ link: 'reciters', fakes: { mediaFiles: { files } } });
    await pressButton(/1 surah · 1.1 MB/);

    await pressButton('Delete Al-Fatihah');
    await pressButton('Delete');

    expect(files).toEqual({});
    expect(screen.getByRole('button', { name: 'Download Al-Fatihah' })).toBeOnTheScreen();
  });
});
