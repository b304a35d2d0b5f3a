import type * as Phone from './print';

const FRAME_ID = 'printed-page';

/** Laying out thousands of rows for a frame that no one sees would freeze the app. */
const PAPER_ONLY = '<style>@media screen { body { display: none } }</style>';

const removeFrame = () => document.getElementById(FRAME_ID)?.remove();

/** In the browser expo-print ignores the HTML and prints the app, so the page gets a frame of its own. */
export const printHtml: typeof Phone.printHtml = async (html, name, signal) => {
  removeFrame();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.title = name;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html.replace('</head>', `${PAPER_ONLY}</head>`);
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  if (signal?.aborted) return removeFrame();

  // Browsers name the PDF after the outer page.
  const { title } = document;
  document.title = name;
  frame.contentWindow?.print();
  document.title = title;

  // A phone's print dialog reads the frame after print() and afterprint. The next tap shows it has closed.
  window.addEventListener('pointerup', removeFrame, { once: true });
};
