export type Rgb = [red: number, green: number, blue: number];

export const formatHexColor = (channels: Rgb): string =>
    `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`.toUpperCase();

/** Normalizes a typed code of three or six digits, with or without "#", to "#RRGGBB". Returns null for other text. */
export const parseHexColor = (text: string): string | null => {
    const digits = /^#?([0-9A-F]{3}|[0-9A-F]{6})$/.exec(text.trim().toUpperCase())?.[1];
    if (digits === undefined) return null;
    return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
};
