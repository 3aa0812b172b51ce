import { useSetAtom } from 'jotai/react';
import { useState, type ReactNode } from 'react';

import type { UserLocation } from '../../../domain/location/user-location';
import type { DateRange } from '../../../domain/mosque/stored-timetable';
import { formatLocationName } from '../../../i18n/format-location-name';
import {
  answerImportAtom,
  readTimetableFileAtom,
  readTimetableTextAtom,
  type ImportResult,
} from '../../../state/mosque/read-import';
import { saveImportedRowsAtom } from '../../../state/mosque/timetable';
import { useLocale } from '../../../state/settings/locale';
import { Screen } from '../../../ui/screen/screen';
import { ScreenHeader } from '../../../ui/screen/screen-header';
import { DiscardGuard } from '../../../ui/sheets/discard-guard';
import { FailureBanner } from './failure-banner';
import { ImportPreview } from './import-preview';
import { ImportSaved } from './import-saved';
import { ImportSource } from './import-source';

export function ImportScreen({ location }: { location: UserLocation }): ReactNode {
  const locale = useLocale();
  const { t, localize } = locale;
  const readFile = useSetAtom(readTimetableFileAtom);
  const readText = useSetAtom(readTimetableTextAtom);
  const answerImport = useSetAtom(answerImportAtom);
  const saveRows = useSetAtom(saveImportedRowsAtom);
  const [pastedText, setPastedText] = useState<string | null>(null);
  const [{ draft, failure }, setResult] = useState<ImportResult>({});
  const [isReading, setIsReading] = useState(false);
  const [savedRange, setSavedRange] = useState<DateRange | null>(null);

  /** A refused answer keeps the current draft. */
  const showResult = async (pendingResult: Promise<ImportResult>): Promise<void> => {
    setIsReading(true);
    const result = await pendingResult;
    setResult({ draft: result.draft ?? draft, failure: result.failure });
    setIsReading(false);
  };

  const failureBanner = failure && <FailureBanner failure={failure} city={localize(location.cityName)} />;

  function renderStep(): ReactNode {
    if (savedRange) return <ImportSaved range={savedRange} />;
    if (draft) {
      return (
        <ImportPreview
          draft={draft}
          failureBanner={failureBanner}
          onAnswer={(answers) => void showResult(answerImport(draft, answers))}
          onStartOver={() => setResult({})}
          onApply={(range, madhab) => {
            saveRows(draft.reading.rows, madhab);
            setSavedRange(range);
          }}
        />
      );
    }
    return (
      <ImportSource
        // A failure remounts the step, which scrolls its banner into view.
        key={failure}
        pastedText={pastedText}
        isReading={isReading}
        failureBanner={failureBanner}
        onChangeText={setPastedText}
        onReadText={(text) => void showResult(readText(location, text))}
        onChooseFile={() => void showResult(readFile(location))}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('timetableImport.title')} subtitle={formatLocationName(location, locale)} />
      {renderStep()}
      <DiscardGuard hasChanges={savedRange === null && Boolean(draft ?? pastedText)} />
    </Screen>
  );
}
