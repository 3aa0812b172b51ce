import type { ReactNode } from 'react';

export function ReaderPlaybackBar(_props: { surah: number; ayah: number }): ReactNode {
  return null;
}
