/** SVG text does not inherit the app's font. Browsers and Android resolve this name; iOS falls back to the system font. */
export const SVG_FONT_FAMILY = 'sans-serif';
