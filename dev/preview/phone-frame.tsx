import { useState, type ReactNode } from 'react';

/** A wider window shows the app in a frame, so that the app measures a device's dimensions. */
export const MAX_PHONE_WIDTH = 600;

const FRAME_SIZES = {
  Phone: { width: 390, height: 844 },
  'Rotated phone': { width: 844, height: 390 },
  Tablet: { width: 820, height: 1180 },
  'Rotated tablet': { width: 1180, height: 820 },
};

type DeviceName = keyof typeof FRAME_SIZES;

export function PhoneFrame(): ReactNode {
  const [deviceName, setDeviceName] = useState<DeviceName>('Phone');
  return (
    <div style={{ flex: 1, display: 'grid', placeItems: 'center', background: '#D8D3C6' }}>
      <select
        aria-label="Device"
        value={deviceName}
        onChange={(event) => setDeviceName(event.target.value as DeviceName)}
        style={{ position: 'absolute', top: 12, left: 12 }}
      >
        {Object.keys(FRAME_SIZES).map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
      <iframe
        title="Phone"
        src={window.location.href}
        style={{
          ...FRAME_SIZES[deviceName],
          maxHeight: '96vh',
          maxWidth: '96vw',
          border: 0,
          borderRadius: 28,
        }}
      />
    </div>
  );
}
