import { useSetAtom } from 'jotai/react';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { useState, type ReactNode } from 'react';

import { MAX_BOOKMARK_NOTE_LENGTH, setBookmarkNoteAtom, type Bookmark } from '../../state/quran/bookmarks';
import { formatVerseTitle } from '../../state/quran/format-titles';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { TextField } from '../../ui/controls/text-field';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { Sheet } from '../../ui/sheets/sheet';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { BORDER_WIDTH, CARD_PADDING, MIN_TARGET_SIZE } from '../../ui/tokens/layout';

/** The note of `bookmark`, which opens its editor. The editor saves however it is closed, so no text is lost. */
export function BookmarkNote({ bookmark }: { bookmark: Bookmark }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles();
  const setBookmarkNote = useSetAtom(setBookmarkNoteAtom);
  const [draft, setDraft] = useState<string | null>(null);
  const saveDraft = (): void => {
    if (draft !== null) setBookmarkNote(bookmark, draft);
    setDraft(null);
  };
  const { note } = bookmark;
  return (
    <>
      <Touchable
        accessibilityHint={t('quran.bookmarks.noteHint')}
        onPress={() => setDraft(note ?? '')}
        style={[styles.row, note !== undefined && styles.filledRow]}
      >
        <Icon icon={NotePencilIcon} size={18} color="accentText" />
        <Text scale={0.94} color={note === undefined ? 'accentText' : 'text'} style={styles.text}>
          {note ?? t('quran.bookmarks.addNote')}
        </Text>
      </Touchable>
      <Sheet isVisible={draft !== null} title={formatVerseTitle(locale, bookmark)} onClose={saveDraft}>
        <TextField
          label={t('quran.bookmarks.note')}
          hint={t('quran.bookmarks.noteLimit', { max: MAX_BOOKMARK_NOTE_LENGTH })}
          value={draft ?? note ?? ''}
          onChangeText={setDraft}
          maxLength={MAX_BOOKMARK_NOTE_LENGTH}
          multiline
          autoFocus
        />
        <Button label={t('common.save')} onPress={saveDraft} />
      </Sheet>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
    borderTopWidth: BORDER_WIDTH,
    borderColor: colors.border,
  },
  filledRow: { backgroundColor: colors.accentContainer },
  text: { flex: 1 },
}));
