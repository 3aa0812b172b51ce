import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type TextInputInstance } from 'react-native';

import { getMaxTextLength, parseDhikrInput, type DhikrInput } from '../../../domain/adhkar/dhikr-form';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH, type EditableFields } from '../../../domain/adhkar/dhikr-records';
import { getTextDirection } from '../../../domain/adhkar/text-direction';
import { getTargetError, getTextFieldMessages } from '../../../state/adhkar/field-messages';
import { useLocale } from '../../../state/settings/locale';
import { Button } from '../../../ui/controls/button';
import { CountField } from '../../../ui/controls/count-field';
import { RecitedTextField } from '../../../ui/controls/recited-text-field';
import { TextField } from '../../../ui/controls/text-field';
import { Banner } from '../../../ui/feedback/banner';
import { ScreenFooter, ScreenScrollView } from '../../../ui/screen/screen';
import { DiscardGuard, type DiscardGuardHandle } from '../../../ui/sheets/discard-guard';
import { ColorPicker } from './color-picker';

const TARGET_PRESETS = [1, 3, 7, 10, 33, 100];

interface DhikrFormProps {
  initialFields: EditableFields;
  notice?: string;
  onSave: (fields: EditableFields) => void;
}

export function DhikrForm({ initialFields, notice, onSave }: DhikrFormProps): ReactNode {
  const { t, formatDigits } = useLocale();
  const guardRef = useRef<DiscardGuardHandle>(null);
  const initialInput = {
    ...initialFields,
    title: initialFields.title ?? '',
    repeatTarget: formatDigits(initialFields.repeatTarget),
  };
  const [input, setInput] = useState<DhikrInput>(initialInput);
  const [saveStatus, setSaveStatus] = useState<'editing' | 'rejected' | 'saved'>('editing');
  const textRef = useRef<TextInputInstance>(null);
  const titleRef = useRef<TextInputInstance>(null);
  const targetRef = useRef<TextInputInstance>(null);
  const noteRef = useRef<TextInputInstance>(null);
  const maxTextLength = getMaxTextLength(initialFields.text);

  const updateInput = (changes: Partial<DhikrInput>): void =>
    setInput((previousInput) => ({ ...previousInput, ...changes }));
  const submitForm = (): void => {
    const { fields, invalidField } = parseDhikrInput(input, maxTextLength);
    setSaveStatus(fields ? 'saved' : 'rejected');
    if (fields) {
      onSave(fields);
      guardRef.current?.leaveForm();
    } else {
      const fieldRefs = { text: textRef, title: titleRef, repeatTarget: targetRef, note: noteRef };
      fieldRefs[invalidField].current?.focus();
    }
  };

  return (
    <>
      <ScreenScrollView>
        {notice !== undefined && <Banner message={notice} />}
        <RecitedTextField
          ref={textRef}
          label={t('adhkar.form.text')}
          placeholder={t('adhkar.form.textPlaceholder')}
          value={input.text}
          direction={getTextDirection(input.text)}
          onChangeText={(text) => updateInput({ text })}
          autoFocus={initialFields.text === ''}
          {...getTextFieldMessages(
            input.text,
            { maxLength: maxTextLength, reportsEmpty: saveStatus === 'rejected' },
            t,
          )}
        />
        <TextField
          ref={titleRef}
          label={t('adhkar.form.title')}
          value={input.title}
          onChangeText={(title) => updateInput({ title })}
          error={
            getTextFieldMessages(input.title ?? '', { maxLength: MAX_TITLE_LENGTH, reportsEmpty: false }, t)
              .error
          }
        />
        <CountField
          ref={targetRef}
          label={t('adhkar.form.target')}
          value={input.repeatTarget}
          onChangeText={(repeatTarget) => updateInput({ repeatTarget })}
          error={getTargetError(input.repeatTarget, t)}
          presets={TARGET_PRESETS.map(formatDigits)}
        />
        <ColorPicker value={input.color} onChange={(color) => updateInput({ color })} />
        <TextField
          ref={noteRef}
          label={t('adhkar.form.note')}
          value={input.note}
          onChangeText={(note) => updateInput({ note })}
          multiline
          // iOS scrolls a multiline field above the keyboard only if the field itself does not scroll.
          scrollEnabled={false}
          style={styles.note}
          {...getTextFieldMessages(input.note, { maxLength: MAX_NOTE_LENGTH, reportsEmpty: false }, t)}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('common.save')} isDisabled={saveStatus === 'saved'} onPress={submitForm} />
      </ScreenFooter>
      <DiscardGuard ref={guardRef} hasChanges={JSON.stringify(input) !== JSON.stringify(initialInput)} />
    </>
  );
}

const styles = StyleSheet.create({ note: { minHeight: 72 } });
