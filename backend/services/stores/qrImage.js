import QRCode from 'qrcode';
import sharp from 'sharp';

const PIXELS_PER_MODULE = 14;
const MARGIN = 4 * PIXELS_PER_MODULE;

/** Returns a QR code of `payload` as a PNG. qrcode's own encoder would block the event loop. */
export function renderQrPng(payload) {
  const { size, data } = QRCode.create(payload).modules;
  const pixels = data.map((isDark) => (isDark ? 0 : 255));
  return sharp(pixels, { raw: { width: size, height: size, channels: 1 } })
    .resize({ width: size * PIXELS_PER_MODULE, kernel: 'nearest' })
    .extend({ top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN, background: 'white' })
    .toColorspace('b-w')
    .png()
    .toBuffer();
}
