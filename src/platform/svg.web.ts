// Stands in for react-native-svg, in the drawings and the icons alike: see metro.config.js.
// A browser has these elements already, under the same props.

export const Svg = 'svg';
export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const G = 'g';
export const Line = 'line';
export const Path = 'path';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const Rect = 'rect';
export const Text = 'text';

export default 'svg';
