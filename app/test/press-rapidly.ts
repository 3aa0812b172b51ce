import type { TestInstance } from 'test-renderer';

import { runAndSettle } from './render-app';

/** Presses a Pressable `pressCount` times with no render between the presses. */
export function pressRapidly({ props }: TestInstance, pressCount: number) {
  return runAndSettle(() => {
    for (let index = 0; index < pressCount; index++) props.onClick({ nativeEvent: {} });
  });
}
