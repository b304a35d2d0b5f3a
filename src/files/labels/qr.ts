import { encode } from 'uqr';

/** A reader needs this many clear squares all round. */
const QUIET_SQUARES = 4;

/** A QR code as its runs of dark squares, counted from the top left of its clear border. */
export function qrOf(link: string) {
  const { data, size } = encode(link, { ecc: 'M', border: QUIET_SQUARES });
  const runs = data.flatMap((row, y) =>
    row.flatMap((dark, x) => (dark && !row[x - 1] ? { x, y, length: row.indexOf(false, x) - x } : [])),
  );
  return { size, runs };
}

export function qrSvg(link: string): string {
  const { size, runs } = qrOf(link);
  const path = runs.map(({ x, y, length }) => `M${x} ${y}h${length}v1h-${length}z`).join('');
  return `<svg class="qr" viewBox="0 0 ${size} ${size}"><path d="${path}"/></svg>`;
}
