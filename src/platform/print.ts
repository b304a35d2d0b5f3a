import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';

import { PAGE_MARGIN_PT as MARGIN } from '../files/printedPage';
import { shareAs } from './shareSheet';

const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
/** From the Unicode CLDR's paper sizes. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/**
 * Makes a PDF called `name` (without extension) and offers it in the share sheet, from where it can be
 * printed. Closing the sheet is not an error. Once `signal` aborts, the sheet does not open.
 */
export async function printHtml(html: string, name: string, signal?: AbortSignal): Promise<void> {
  const { uri } = await printToFileAsync({
    html,
    ...(LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '') ? LETTER : A4),
    // iOS takes its margins from here, and Android from the page's own CSS.
    margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
    // Otherwise Android prints at the phone's text size, and labels outgrow the diagram.
    textZoom: 100,
  });
  const pdf = new File(uri);
  if (signal?.aborted) pdf.delete();
  else await shareAs(`${name}.pdf`, 'application/pdf', (file) => pdf.move(file));
}
