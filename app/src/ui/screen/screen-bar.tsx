import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';

/** A bar, such as the undo bar, that the focused screen shows below its content. */
export const ScreenBarContext = createContext<ReactNode>(null);

const SetHasSlotContext = createContext<(hasSlot: boolean) => void>(() => undefined);

function ScreenBar(): ReactNode {
  const bar = use(ScreenBarContext);
  return useIsFocused() && bar;
}

/** Shows the bar after `children`, unless they have a ScreenBarSlot. */
export function ScreenBarHost({ children }: { children: ReactNode }): ReactNode {
  const [hasSlot, setHasSlot] = useState(false);
  return (
    <SetHasSlotContext value={setHasSlot}>
      {children}
      {!hasSlot && <ScreenBar />}
    </SetHasSlotContext>
  );
}

/** Goes above the buttons at the bottom of a screen. Below them, the bar would move Undo to where a button was. */
export function ScreenBarSlot(): ReactNode {
  const setHasSlot = use(SetHasSlotContext);
  useLayoutEffect(() => {
    setHasSlot(true);
    return () => setHasSlot(false);
  }, [setHasSlot]);
  return <ScreenBar />;
}
