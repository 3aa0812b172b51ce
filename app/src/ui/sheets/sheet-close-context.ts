import { createContext, use, useEffect } from 'react';

/** A callback that runs whenever a sheet below its provider closes. */
export const SheetCloseContext = createContext<(() => void) | undefined>(undefined);

/** Runs the callback of SheetCloseContext when a visible sheet is hidden or unmounted. */
export function useReportSheetClose(isVisible: boolean): void {
  const onSheetClose = use(SheetCloseContext);
  useEffect(() => (isVisible ? onSheetClose : undefined), [isVisible, onSheetClose]);
}
