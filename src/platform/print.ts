import { withTimeout } from 'es-toolkit/promise';
import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { PAGE_MARGIN_PT as MARGIN, PAGE_MARGIN_RULE } from '../files/printedPage';
import type { Progress } from '../longWork';
import { shareAs } from './shareSheet';

const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
/** These regions use Letter paper, according to the Unicode CLDR. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** expo-print never answers if its web view dies, and it has no way to cancel. */
const PATIENCE_MS = 120_000;

/**
 * Makes a PDF called `name` (without extension) and offers it in the share sheet, from where it can be
 * printed. Closing the sheet is not an error. If `progress` throws, the sheet does not open.
 */
export async function printHtml(html: string, name: string, progress?: Progress): Promise<void> {
  const options = {
    // Android reads only the CSS margins, and older iOS only `margins`. Newer WebKit takes the CSS margins out of
    // the area that `margins` has already left, so on iOS the CSS rule is removed.
    html: Platform.OS === 'ios' ? html.replace(PAGE_MARGIN_RULE, '') : html,
    margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
    ...(LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '') ? LETTER : A4),
    // Otherwise Android prints at the phone's text size, and labels outgrow the diagram.
    textZoom: 100,
  };
  const pdf = new File((await withTimeout(() => printToFileAsync(options), PATIENCE_MS)).uri);
  try {
    await progress?.(1);
  } catch (error) {
    pdf.delete();
    throw error;
  }
  await shareAs(`${name}.pdf`, 'application/pdf', (file) => pdf.move(file));
}
