// Stands in for the phone's log file where there is no React Native.
let stored = '';

export const readLogText = () => stored;

export const writeLogText = (text) => void (stored = text);
