import { checkpoint } from '../longWork';
import type * as Phone from './print';

const FRAME_ID = 'printed-page';

/** Laying out thousands of rows for a frame that no one sees would freeze the app. */
const PAPER_ONLY = '<style>@media screen { body { display: none } }</style>';

const CHARACTERS_AT_ONCE = 40_000;

const removeFrame = () => document.getElementById(FRAME_ID)?.remove();

/** In the browser expo-print ignores the HTML and prints the app, so the page gets a frame of its own. */
export const printHtml: typeof Phone.printHtml = async (html, name, progress) => {
  removeFrame();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.title = name;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  document.body.append(frame);
  // The page is written in pieces, because parsing a long one all at once would freeze the app.
  const page = frame.contentDocument?.open();
  const headEnd = html.indexOf('</head>');
  page?.write(html.slice(0, headEnd) + PAPER_ONLY);
  try {
    for (let at = headEnd; at < html.length; at += CHARACTERS_AT_ONCE) {
      await checkpoint(progress, at / html.length);
      page?.write(html.slice(at, at + CHARACTERS_AT_ONCE));
    }
  } catch (error) {
    removeFrame();
    throw error;
  }
  page?.close();

  // Browsers name the PDF after the outer page.
  const { title } = document;
  document.title = name;
  frame.contentWindow?.print();
  document.title = title;

  // A phone's print dialog reads the frame after print() and afterprint. The next tap shows it has closed.
  window.addEventListener('pointerup', removeFrame, { once: true });
};
