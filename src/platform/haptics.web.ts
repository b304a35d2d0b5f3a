// A browser has only the buzzer, which is too coarse for these.
export const feelCut = () => {};

export const feelRefusal = () => {};
