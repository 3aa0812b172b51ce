import { getBasmala } from '@remembrance/content/quran/embedded-verses';
import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { pressButton, renderApp, runAndSettle } from '../render-app';

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

/** Each verse of the fake server lasts 10 seconds. */
async function openPlayer(link: string) {
  const { services } = await renderApp({ link });
  await pressButton(/^Listen/);
  await pressButton(/^Open player/);
  return services;
}

async function measureText(testId: string, contentHeight: number) {
  const scrollView = screen.getByTestId(testId);
  await fireEvent(scrollView, 'layout', { nativeEvent: { layout: { width: 350, height: 300 } } });
  await fireEvent(scrollView, 'contentSizeChange', 350, contentHeight);
  scrollTo.mockClear();
}

function queryOverflowMarker(edge: string) {
  return screen.queryByTestId(`overflow-${edge}`, { includeHiddenElements: true });
}

describe('the playing verse', () => {
  it('marks the edge of a translation that continues', async () => {
    await openPlayer('quran/2/255');

    await measureText('playing-translation', 900);

    expect(queryOverflowMarker('bottom')).not.toBeNull();
  });

  it('has no marker on a text that fits', async () => {
    await openPlayer('quran/2/255');

    await measureText('playing-translation', 300);

    expect(queryOverflowMarker('bottom')).toBeNull();
  });

  it('scrolls with the recitation', async () => {
    const { clock } = await openPlayer('quran/2/255');
    await measureText('playing-arabic', 900);

    await runAndSettle(() => clock.advanceBy(9000));

    expect(scrollTo).toHaveBeenLastCalledWith(expect.objectContaining({ y: 600 }));
  });

  it('stays where the user has dragged it', async () => {
    const { clock } = await openPlayer('quran/2/255');
    await measureText('playing-arabic', 900);

    await fireEvent(screen.getByTestId('playing-arabic'), 'scrollBeginDrag');
    await runAndSettle(() => clock.advanceBy(9000));

    expect(scrollTo).not.toHaveBeenCalled();
  });

  it('scrolls again in the verse after a drag', async () => {
    const { clock } = await openPlayer('quran/2/255');
    await fireEvent(screen.getByTestId('playing-arabic'), 'scrollBeginDrag');
    await runAndSettle(() => clock.advanceBy(10_000));
    await measureText('playing-arabic', 900);

    await runAndSettle(() => clock.advanceBy(9000));

    expect(scrollTo).toHaveBeenLastCalledWith(expect.objectContaining({ y: 600 }));
  });
});

describe('the next surah', () => {
  it('has its text read before it starts', async () => {
    const { contentReader } = await openPlayer('quran/67');

    expect(contentReader.readFileIds).toContain('quran/surahs/68.json');
  });

  it('opens with the basmala while its timings load', async () => {
    const { mediaSource, clock } = await openPlayer('quran/67/30');
    jest.spyOn(mediaSource, 'fetchVerseTimings').mockReturnValue(new Promise(() => undefined));

    await runAndSettle(() => clock.advanceBy(11_000));

    expect(screen.getByText(getBasmala().text)).toBeOnTheScreen();
  });
});
