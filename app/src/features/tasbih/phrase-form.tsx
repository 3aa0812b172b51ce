import { useRef, useState, type ReactNode } from 'react';

import { findTextError, parseTarget } from '../../domain/adhkar/form-fields';
import { getTextDirection } from '../../domain/adhkar/text-direction';
import { MAX_PHRASE_LENGTH, type PhraseFields } from '../../domain/tasbih/phrase';
import { getTargetError, getTextFieldMessages } from '../../state/adhkar/field-messages';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { CountField } from '../../ui/controls/count-field';
import { RecitedTextField } from '../../ui/controls/recited-text-field';
import { ScreenFooter, ScreenScrollView } from '../../ui/screen/screen';
import { DiscardGuard, type DiscardGuardHandle } from '../../ui/sheets/discard-guard';

const TARGET_PRESETS = [10, 33, 34, 100, 1000];

interface PhraseFormProps {
  initialFields: PhraseFields;
  onSave: (fields: PhraseFields) => void;
}

export function PhraseForm({ initialFields, onSave }: PhraseFormProps): ReactNode {
  const { t, formatDigits } = useLocale();
  const guardRef = useRef<DiscardGuardHandle>(null);
  const [text, setText] = useState(initialFields.text);
  const [targetInput, setTargetInput] = useState(formatDigits(initialFields.target));
  const [saveStatus, setSaveStatus] = useState<'editing' | 'rejected' | 'saved'>('editing');
  const target = parseTarget(targetInput);

  const submitForm = (): void => {
    if (target === null || findTextError(text, MAX_PHRASE_LENGTH) !== null) return setSaveStatus('rejected');
    setSaveStatus('saved');
    onSave({ text: text.trim(), target });
    guardRef.current?.leaveForm();
  };

  return (
    <>
      <ScreenScrollView>
        <RecitedTextField
          label={t('tasbih.form.text')}
          placeholder={t('adhkar.form.textPlaceholder')}
          value={text}
          direction={getTextDirection(text)}
          onChangeText={setText}
          autoFocus={initialFields.text === ''}
          {...getTextFieldMessages(
            text,
            { maxLength: MAX_PHRASE_LENGTH, reportsEmpty: saveStatus === 'rejected' },
            t,
          )}
        />
        <CountField
          label={t('tasbih.form.target')}
          value={targetInput}
          onChangeText={setTargetInput}
          error={getTargetError(targetInput, t)}
          presets={TARGET_PRESETS.map(formatDigits)}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('common.save')} isDisabled={saveStatus === 'saved'} onPress={submitForm} />
      </ScreenFooter>
      <DiscardGuard
        ref={guardRef}
        hasChanges={text !== initialFields.text || target !== initialFields.target}
      />
    </>
  );
}
