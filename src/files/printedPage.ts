/** 14 mm, which every printer reaches on both A4 and Letter. */
export const PAGE_MARGIN_PT = 40;
