import type { Page } from '@playwright/test';

/**
 * Does `action`, waits for the browser's print dialog to be asked for, and opens what it would print in a
 * page of its own.
 */
export async function printedBy(page: Page, action: () => Promise<unknown>): Promise<Page> {
  const printing = await page.evaluateHandle(() => ({
    html: new Promise<string>((resolve) => {
      // A frame's load event passes the document before it reaches the app's own handler.
      const watch = ({ target }) => {
        if (target instanceof HTMLIFrameElement)
          target.contentWindow.print = () =>
            resolve(`<!doctype html>${target.contentDocument.documentElement.outerHTML}`);
      };
      document.addEventListener('load', watch, true);
    }),
  }));
  await action();
  const html = await printing.evaluate((job) => job.html);
  const paper = await page.context().newPage();
  await paper.emulateMedia({ media: 'print' });
  await paper.setContent(html);
  return paper;
}
