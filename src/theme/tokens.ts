import palettes from "./palettes.json";

export type ColorScheme = keyof typeof palettes;
export type ColorToken = keyof typeof palettes.light;
export type Palette = Record<ColorToken, string>;

export const PALETTES: Record<ColorScheme, Palette> = palettes;

export const CORNER_RADIUS = 12;
export const GUTTER = 16;
export const MIN_TOUCH_TARGET = 48;
export const MAX_DIALOG_WIDTH = 480;
export const MIN_TWO_PANE_WIDTH = 840;
