import { fireEvent } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';

import { DOUBLE_TAP_INTERVAL_MS } from '../src/ui/controls/use-double-tap-filter';

/** The filter remembers the last tap across tests, so each double tap starts well after the previous one. */
let startTimestamp = 0;

/** Presses `control` twice at one position, 100 ms apart. */
export async function doubleTap(control: TestInstance) {
  startTimestamp += 2 * DOUBLE_TAP_INTERVAL_MS;
  for (const timeStamp of [startTimestamp, startTimestamp + 100])
    await fireEvent.press(control, { timeStamp, nativeEvent: { pageX: 350, pageY: 300 } });
}
