import { screen } from '@testing-library/react-native';

import { DEFAULT_READER_SETTINGS } from '../../src/domain/quran/reader-settings';
import { enterText, pressButton, pressByRole, relaunchApp, renderApp } from '../render-app';

const STORED_VALUES = {
  quranReaderSettings: { ...DEFAULT_READER_SETTINGS, mode: 'mushaf' },
  quranLastReadVerse: { surah: 2, ayah: 138 },
};

describe('recent positions', () => {
  it.each(['Ayat al-Kursi', 'Al-Mulk'])(
    'keeps the position on Home after reading %s from there',
    async (shortcut) => {
      await renderApp({ storedValues: STORED_VALUES });

      await pressButton(shortcut);
      await pressButton('Next page');
      await pressButton('Back');

      expect(screen.getByRole('button', { name: 'Continue at Al-Baqarah 2:138' })).toBeOnTheScreen();
    },
  );

  it('moves the position that was continued, and adds no other', async () => {
    await renderApp({ link: 'quran', storedValues: STORED_VALUES });

    await pressButton(/^Continue reading/);
    await pressButton('Next page');
    await pressButton('Back');

    expect(screen.getByText('Verse 142 · Page 22')).toBeOnTheScreen();
    expect(screen.queryByText('Al-Baqarah 2:138')).toBeNull();
  });

  it('keeps the position from which the user jumps to another page', async () => {
    await renderApp({ link: 'quran', storedValues: STORED_VALUES });
    await pressButton(/^Continue reading/);

    await pressButton('Go to page');
    await enterText('Page number', '1');
    await pressButton('Go');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Al-Baqarah 2:138' })).toBeOnTheScreen();
  });
});

describe('bookmarks', () => {
  it('shows the bookmark of Al-Kahf’s first page after a turn and a return', async () => {
    await renderApp({ link: 'quran/18', storedValues: STORED_VALUES });
    await pressButton('Bookmark Al-Kahf 18:1');

    await pressButton('Next page');
    await pressButton('Previous page');

    expect(screen.getByRole('button', { name: 'Remove the bookmark at Al-Kahf 18:1' })).toBeOnTheScreen();
  });

  it.each(['Save', 'Close'])('keeps a note after "%s" and a relaunch', async (buttonName) => {
    const { services } = await renderApp({
      link: 'quran',
      storedValues: { quranBookmarks: [{ surah: 112, ayah: 1 }] },
    });
    await pressByRole('radio', 'Bookmarks');
    await pressButton('Add a note');
    await enterText('Note', ' Teach this on Sunday ');
    await pressButton(buttonName);

    await relaunchApp(services, { link: 'quran' });
    await pressByRole('radio', 'Bookmarks');

    expect(screen.getByText('Teach this on Sunday')).toBeOnTheScreen();
  });

  it('returns the note when the removal of its bookmark is undone', async () => {
    await renderApp({
      link: 'quran',
      storedValues: { quranBookmarks: [{ surah: 112, ayah: 1, note: 'Revise' }] },
    });
    await pressByRole('radio', 'Bookmarks');
    await pressButton('Remove the bookmark at Al-Ikhlas 112:1');

    await pressButton('Undo');

    expect(screen.getByText('Revise')).toBeOnTheScreen();
  });
});
