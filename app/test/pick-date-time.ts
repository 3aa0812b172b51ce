import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, runAndSettle } from './render-app';

/** Opens the TimeRow or DateTimeRow titled `label` and selects `value`: "21:30" or "2027-01-12". */
export async function pickDateTime(label: string, value: string) {
  await pressButton(new RegExp(`^${label}, `));
  await fireEvent(screen.getByLabelText(label), 'change', { target: { value } });
  await runAndSettle();
}
