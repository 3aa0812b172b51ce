import type { ReactNode } from 'react';

export function VersePlaybackActions(_props: {
  surah: number;
  ayah: number;
  onStarted: () => void;
}): ReactNode {
  return null;
}
