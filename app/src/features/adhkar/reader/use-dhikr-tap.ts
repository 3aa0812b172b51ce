import { useFocusEffect } from '@react-navigation/native';
import { useStore } from 'jotai/react';
import { useCallback, useRef } from 'react';

import { getLongPassage, type ResolvedDhikr } from '../../../domain/adhkar/resolved-dhikr';
import { useRootNavigation } from '../../../routes/root-routes';
import {
  acceptsTap,
  countDhikrAtom,
  pauseAfterReturnAtom,
  tapDhikrAtom,
} from '../../../state/adhkar/reader-actions';
import type { ReaderSession } from '../../../state/adhkar/reader-session';

/**
 * Returns the handler of a tap on a card or the pinned counter. It opens a long surah in the Quran reader, and
 * counts that surah when the user returns.
 */
export function useDhikrTap(session: ReaderSession): (dhikr: ResolvedDhikr) => void {
  const store = useStore();
  const navigation = useRootNavigation();
  const openedSurahRef = useRef<ResolvedDhikr | null>(null);
  const wasCoveredRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (openedSurahRef.current) store.set(countDhikrAtom, session, openedSurahRef.current, 1);
      else if (wasCoveredRef.current) store.set(pauseAfterReturnAtom, session);
      openedSurahRef.current = null;
      return () => {
        wasCoveredRef.current = !navigation.isFocused();
      };
    }, [store, navigation, session]),
  );

  return useCallback(
    (dhikr) => {
      const passage = getLongPassage(dhikr);
      if (passage === null) return store.set(tapDhikrAtom, session, dhikr);
      if (!acceptsTap(store.get, session)) return;
      openedSurahRef.current = dhikr;
      navigation.navigate('QuranReader', { surah: passage.surah, isShortcut: true });
    },
    [store, navigation, session],
  );
}
