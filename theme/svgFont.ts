/** SVG text does not inherit the app's font. iOS and Android read only the first name; a browser reads the list. */
export const SVG_FONT_FAMILY = 'System, -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

export const SVG_FONT_WEIGHTS = { regular: '400', strong: '600' } as const;
