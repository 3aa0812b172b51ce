import type { ReactNode } from 'react';

/** A wider window shows the app in a frame, so that the app measures a phone's dimensions. */
export const MAX_PHONE_WIDTH = 600;

export function PhoneFrame(): ReactNode {
  return (
    <div style={{ flex: 1, display: 'grid', placeItems: 'center', background: '#D8D3C6' }}>
      <iframe
        title="Phone"
        src={window.location.href}
        style={{ width: 390, height: 'min(844px, 96vh)', border: 0, borderRadius: 28 }}
      />
    </div>
  );
}
