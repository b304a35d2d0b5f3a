// Import this module only when a PDF is wanted, because it brings the PDF library with it.
export { labelSheetPdf } from '../../files/labels/pdf';
export { fullSizePdf, tiledPdf } from '../../files/plots/pdf';
