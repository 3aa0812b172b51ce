import type { ReactNode } from 'react';

import { useServices } from '../state/core/services';
import { useLocale } from '../state/settings/locale';
import { PickerRendererContext, type PickerRequest } from '../ui/lists/date-time-row';
import { useTheme } from '../ui/theme';

function ThemedPicker(request: PickerRequest): ReactNode {
  const { DateTimePicker } = useServices();
  const { language, uses24HourClock } = useLocale();
  const { colorScheme } = useTheme();
  return (
    <DateTimePicker
      {...request}
      language={language}
      uses24HourClock={uses24HourClock}
      colorScheme={colorScheme}
    />
  );
}

function renderPicker(request: PickerRequest): ReactNode {
  return <ThemedPicker {...request} />;
}

/** Connects the design system's date and time rows to the injected picker. */
export function PickerProvider({ children }: { children: ReactNode }): ReactNode {
  return <PickerRendererContext value={renderPicker}>{children}</PickerRendererContext>;
}
