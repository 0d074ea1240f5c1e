import { create } from 'qrcode';
import { useMemo, type ReactElement } from 'react';

const QUIET_ZONE_MODULES = 2;

function createQrPath(text: string): { path: string; size: number } {
  const { size, data } = create(text, { errorCorrectionLevel: 'L' }).modules;
  const squares = Array.from(data, (isDark, index) => {
    const x = (index % size) + QUIET_ZONE_MODULES;
    const y = Math.floor(index / size) + QUIET_ZONE_MODULES;
    return isDark ? `M${x} ${y}h1v1h-1z` : '';
  });
  return { path: squares.join(''), size: size + 2 * QUIET_ZONE_MODULES };
}

export function QrCode({ text }: { text: string }): ReactElement {
  const { path, size } = useMemo(() => createQrPath(text), [text]);
  return (
    <svg className="qr-code" viewBox={`0 0 ${size} ${size}`} aria-hidden>
      <path d={path} fill="currentColor" />
    </svg>
  );
}
