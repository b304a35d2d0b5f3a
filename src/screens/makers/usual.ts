import { lengthOf, mm } from '../../domain/lengths';

const inches = (amount: number) => lengthOf(amount, 'in');

/** Rules of thumb that a form starts from, until the loft has saved a figure of its own. */
export const USUAL = {
  metric: {
    overlap: mm(20),
    hem: mm(40),
    trim: mm(25),
    longestPiece: mm(2000),
    reefRise: mm(50),
    patchReach: mm(450),
    pocketLength: mm(900),
    pocketWidth: mm(60),
    tapeWidth: mm(75),
    longestTape: mm(3000),
  },
  imperial: {
    overlap: inches(0.75),
    hem: inches(1.5),
    trim: inches(1),
    longestPiece: inches(72),
    reefRise: inches(2),
    patchReach: inches(18),
    pocketLength: inches(36),
    pocketWidth: inches(2.5),
    tapeWidth: inches(3),
    longestTape: inches(120),
  },
};
