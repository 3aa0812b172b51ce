import { screen } from '@testing-library/react-native';

import { pressButton, relaunchApp, renderApp, runAndSettle } from '../render-app';

const LINK = 'reciters/husary';

async function downloadAll(fakes = {}) {
  const { services } = await renderApp({ link: LINK, fakes });
  await pressButton('Download all');
  await pressButton('Download');
  return services;
}

async function downloadHalfOfFirstSurah() {
  const services = await downloadAll();
  await runAndSettle(() => services.downloader.advanceTask(services.downloader.tasks[0], 0.5));
  return services;
}

it('does not offer mobile data without a connection', async () => {
  const { network } = await downloadAll({ network: { hasWifi: false } });

  await runAndSettle(() => network.setOnline(false));

  expect(screen.getByText('998 MB left to download.')).toBeOnTheScreen();
  expect(screen.queryByText('Use mobile data')).toBeNull();
});

describe('"Cancel all"', () => {
  it('cancels at once if no bytes were received', async () => {
    const { downloader } = await downloadAll();

    await pressButton('Cancel all');

    expect(downloader.tasks).toEqual([]);
  });

  it('keeps a partial download if the user declines', async () => {
    const { downloader } = await downloadHalfOfFirstSurah();

    await pressButton('Cancel all');
    await pressButton('Keep downloads');

    expect(downloader.tasks).toHaveLength(114);
  });

  it('cancels a partial download after a confirmation', async () => {
    const { downloader } = await downloadHalfOfFirstSurah();

    await pressButton('Cancel all');
    await pressButton('Cancel downloads');

    expect(downloader.tasks).toEqual([]);
  });

  it('keeps a surah that finishes during the confirmation', async () => {
    const { downloader } = await downloadHalfOfFirstSurah();
    await pressButton('Cancel all');

    await runAndSettle(() => downloader.advanceTask(downloader.tasks[0], 1));
    await pressButton('Cancel downloads');

    expect(screen.getByText('1 of 114 downloaded')).toBeOnTheScreen();
  });

  it('asks about a paused partial download after a restart', async () => {
    const services = await downloadHalfOfFirstSurah();
    await pressButton('Pause all');
    await relaunchApp(services, { link: LINK, fakes: { mediaFiles: { files: services.mediaFiles.files } } });

    await pressButton('Cancel all');

    expect(screen.getByText('Cancel the downloads?')).toBeOnTheScreen();
  });
});
