// A browser draws these itself, from the same attributes.
export const Circle = 'circle';
export const G = 'g';
export const Line = 'line';
export const Path = 'path';
export const Polyline = 'polyline';
export const Svg = 'svg';
export const Text = 'text';
