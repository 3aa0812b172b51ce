import { useState, type ReactNode } from 'react';

import { SheetModal } from './sheet-modal';

export interface SheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  /** Requests that `isVisible` become false. */
  onClose: () => void;
  /** Called once the sheet is dismissed. iOS presents no other sheet, picker or share sheet before then. */
  onDismissed?: () => void;
  /** Keeps the height constant when the length of `children` changes. */
  isFullHeight?: boolean;
  /** Stays visible below the scrolling `children`. */
  footer?: ReactNode;
  /** A change remounts `children`, scrolled to the top. */
  contentKey?: string;
  children?: ReactNode;
}

/** A modal bottom sheet. It closes by its button, the backdrop, a downward drag or Android's back button. */
export function Sheet(props: SheetProps): ReactNode {
  const [hasOpened, setHasOpened] = useState(props.isVisible);
  if (props.isVisible && !hasOpened) setHasOpened(true);
  return hasOpened && <SheetModal {...props} />;
}
