/** The commonest address labels on each paper, in millimetres from the top left. */
export const LABEL_SHEETS = {
  A4: {
    name: 'Avery L7163',
    columns: 2,
    rows: 7,
    width: 99.1,
    height: 38.1,
    left: 4.65,
    top: 15.15,
    pitch: 101.6,
  },
  Letter: {
    name: 'Avery 5163',
    columns: 2,
    rows: 5,
    width: 101.6,
    height: 50.8,
    left: 3.97,
    top: 12.7,
    pitch: 106.36,
  },
};
