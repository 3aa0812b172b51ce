import { useAtomValue, useSetAtom } from 'jotai/react';
import { useReducer, type ReactNode } from 'react';

import { ZOOM_PERCENT } from '../../domain/quran/mushaf-settings';
import { TEXT_SIZE_PERCENT } from '../../domain/quran/reader-settings';
import type { ReaderViewProps } from '../../domain/quran/reader-view';
import {
  mushafSettingsAtom,
  readerModeAtom,
  updateMushafSettingsAtom,
} from '../../state/quran/mushaf-settings';
import { getSurahVersesAtom } from '../../state/quran/quran-text';
import { readerSettingsAtom, updateReaderSettingsAtom } from '../../state/quran/reader-settings';
import { useQuranText } from '../../state/quran/use-quran-text';
import { Banner } from '../../ui/feedback/banner';
import { ScreenScrollView } from '../../ui/screen/screen';
import type { PageOptions } from './mushaf/mushaf-page';
import { MushafPager } from './mushaf/mushaf-pager';
import { PinchView } from './pinch-view';
import { VerseEditionsGate } from './verse-editions-gate';
import { VerseList } from './verse-list';

/** The mushaf, which a pinch zooms. */
function MushafView(props: ReaderViewProps & PageOptions): ReactNode {
  const { zoomPercent } = useAtomValue(mushafSettingsAtom);
  const updateSettings = useSetAtom(updateMushafSettingsAtom);
  return (
    <PinchView
      percent={zoomPercent}
      range={ZOOM_PERCENT}
      onChange={(percent) => updateSettings({ zoomPercent: percent })}
    >
      <MushafPager {...props} zoom={zoomPercent / 100} />
    </PinchView>
  );
}

/** Reads the Arabic of the surah while the gate reads its translations. */
function SurahVerses(props: ReaderViewProps): ReactNode {
  const { surah } = props.position;
  const { value: verses, errorBanner } = useQuranText(getSurahVersesAtom(surah));
  const [resizeCount, countResize] = useReducer((count: number) => count + 1, 0);
  if (errorBanner)
    return (
      <ScreenScrollView>
        <Banner {...errorBanner} />
      </ScreenScrollView>
    );
  return (
    <VerseEditionsGate>
      {verses && (
        <VerseList key={`${surah}/${resizeCount}`} onResize={countResize} verses={verses} {...props} />
      )}
    </VerseEditionsGate>
  );
}

/** The verses of one surah, whose text size a pinch changes. */
function VersesView(props: ReaderViewProps): ReactNode {
  const { textSizePercent } = useAtomValue(readerSettingsAtom);
  const updateSettings = useSetAtom(updateReaderSettingsAtom);
  return (
    <PinchView
      percent={textSizePercent}
      range={TEXT_SIZE_PERCENT}
      onChange={(percent) => updateSettings({ textSizePercent: percent })}
    >
      <SurahVerses {...props} />
    </PinchView>
  );
}

/** The mushaf or the verse list, as the user has chosen. */
export function ReaderView(props: ReaderViewProps & PageOptions): ReactNode {
  return useAtomValue(readerModeAtom) === 'mushaf' ? <MushafView {...props} /> : <VersesView {...props} />;
}
