import { create as createQrCode } from 'qrcode';

/** The light margin that ISO/IEC 18004 requires on each side, in modules. */
const QUIET_ZONE_WIDTH = 4;

/** The SVG attributes of the QR code of `text`. `path` has one unit square for each dark module. */
export function buildQrGraphic(text: string): { viewBox: string; path: string } {
  const { data, size } = createQrCode(text).modules;
  const squares = Array.from(data, (isDark, index) => {
    const x = QUIET_ZONE_WIDTH + (index % size);
    const y = QUIET_ZONE_WIDTH + Math.floor(index / size);
    return isDark ? `M${x} ${y}h1v1h-1z` : '';
  });
  const totalWidth = size + 2 * QUIET_ZONE_WIDTH;
  return { viewBox: `0 0 ${totalWidth} ${totalWidth}`, path: squares.join('') };
}
