import type { Edition } from '@remembrance/content/types/edition';
import { useAtomValue } from 'jotai/react';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { verseEditionsAtom } from '../../state/editions/edition-choices';
import { areVerseEditionsLoadingAtom } from '../../state/editions/verse-translations';
import { useScriptFonts } from '../../ui/text/script-fonts';
import { GAP, SCREEN_MARGIN } from '../../ui/tokens/layout';
import { EditionErrorBanner } from './verse-edition-text';

function LoadedContent({ editions, children }: PropsWithChildren<{ editions: Edition[] }>): ReactNode {
  const areFontsReady = useScriptFonts(editions.map(({ language }) => language.script));
  const areTextsLoading = useAtomValue(areVerseEditionsLoadingAtom);
  if (areTextsLoading || !areFontsReady) return <View style={styles.placeholder} />;
  return (
    <>
      <View style={styles.banners}>
        {editions.map((edition) => (
          <EditionErrorBanner key={edition.id} edition={edition} />
        ))}
      </View>
      {children}
    </>
  );
}

/**
 * Mounts a verse list once its texts and fonts are loaded, and again when they change. Its rows would otherwise
 * change height after it has scrolled to its position.
 */
export function VerseEditionsGate({ children }: PropsWithChildren): ReactNode {
  const editions = useAtomValue(verseEditionsAtom);
  return (
    <LoadedContent key={editions.map(({ id }) => id).join()} editions={editions}>
      {children}
    </LoadedContent>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1 },
  banners: { gap: GAP, paddingHorizontal: SCREEN_MARGIN },
});
