import * as pdf from '@cantoo/pdf-lib';
import type { Outline, Point } from '../geometry';
import { inLettersOf, oneLine } from './lettering';

// Pages whose sizes matter are drawn here. A web view would lay them out at a scale of its own choosing.

const POINTS_PER_MM = 72 / 25.4;

type Ink = readonly [red: number, green: number, blue: number];

const BLACK: Ink = [0, 0, 0];

const colourOf = ([red, green, blue]: Ink) => pdf.rgb(red / 255, green / 255, blue / 255);

const round = (value: number) => Math.round(value * 1000) / 1000;

const pathOf = (points: Outline) =>
  points.map(([x, y], index) => (index ? pdf.lineTo : pdf.moveTo)(round(x), round(y)));

export interface Type {
  /** In millimetres. */
  size: number;
  bold?: boolean;
  ink?: Ink;
}

/** A document that is drawn in millimetres, from the bottom left of each page. */
export async function startPdf(title: string) {
  const file = await pdf.PDFDocument.create({ updateMetadata: false });
  file.setTitle(oneLine(title));
  file.catalog.getOrCreateViewerPreferences().setPrintScaling(pdf.PrintScaling.None);
  const plain = await file.embedFont(pdf.StandardFonts.Helvetica);
  const heavy = await file.embedFont(pdf.StandardFonts.HelveticaBold);
  const letters = new Set(plain.getCharacterSet());
  const lettered = (text: string) => inLettersOf((letter) => letters.has(letter.codePointAt(0) ?? 0), text);

  function addPage(width: number, height: number) {
    const page = file.addPage([width * POINTS_PER_MM, height * POINTS_PER_MM]);
    const push = (operators: pdf.PDFOperator[]) => operators.forEach((each) => page.pushOperators(each));
    // `drawText` would add the font to the page again for every word.
    const [plainName, heavyName] = [plain, heavy].map(({ name, ref }) =>
      page.node.newFontDictionary(name, ref),
    );
    push([pdf.scale(POINTS_PER_MM, POINTS_PER_MM), pdf.setLineJoin(pdf.LineJoinStyle.Round)]);
    return {
      line(points: Outline, { closed = false, width = 0.25, ink = BLACK } = {}) {
        push([pdf.setStrokingColor(colourOf(ink)), pdf.setLineWidth(width), ...pathOf(points)]);
        push(closed ? [pdf.closePath(), pdf.stroke()] : [pdf.stroke()]);
      },
      /** Filled together, so that no hairline shows between them. */
      fill(outlines: readonly Outline[]) {
        push([pdf.setFillingColor(colourOf(BLACK)), ...outlines.flatMap(pathOf), pdf.fill()]);
      },
      write(text: string, [x, y]: Point, { size, bold, ink = BLACK }: Type) {
        push([
          pdf.beginText(),
          pdf.setFillingColor(colourOf(ink)),
          pdf.setFontAndSize((bold ? heavyName : plainName) ?? '', round(size)),
          pdf.moveText(round(x), round(y)),
          pdf.showText((bold ? heavy : plain).encodeText(lettered(text))),
          pdf.endText(),
        ]);
      },
      /** Keeps what `draw` draws inside the frame, with its origin moved to `origin`. */
      within(frame: Outline, origin: Point, draw: () => void) {
        push([
          pdf.pushGraphicsState(),
          ...pathOf(frame),
          pdf.clip(),
          pdf.endPath(),
          pdf.translate(...origin),
        ]);
        draw();
        push([pdf.popGraphicsState()]);
      },
    };
  }

  /** The library's figure for a whole text allows for kerning, which is not drawn. */
  const widthOf = (text: string, { size, bold }: Type) =>
    [...lettered(text)].reduce(
      (sum, letter) => sum + (bold ? heavy : plain).widthOfTextAtSize(letter, size),
      0,
    );

  return {
    addPage,
    /** The type made smaller, if that is what it takes to fit the text in this width. */
    fitted: (text: string, type: Type, width: number): Type => ({
      ...type,
      size: type.size * Math.min(1, width / widthOf(text, type)),
    }),
    save: () => file.save({ objectsPerTick: Infinity }),
  };
}

export type PdfPage = ReturnType<Awaited<ReturnType<typeof startPdf>>['addPage']>;
