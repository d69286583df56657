import type { TextStyle } from 'react-native';

export const colors = {
    page: '#121212',
    pageClear: '#12121200',
    card: '#1C1C1C',
    input: '#272727',
    chip: '#2D2D2D',
    control: '#333333',
    divider: '#2A2A2A',
    border: '#3D3D3D',
    tinted: '#1D2B4D',
    scrim: '#121212B8',
    black: '#000000',

    accent: '#3569EE',
    accentDark: '#2A54BE',
    focus: '#4177FF',
    focusRing: '#4177FF40',
    link: '#93C0FF',

    text: '#FFFFFF',
    textSecondary: '#A3A3A3',
    textInverse: '#121212',
    success: '#6FD6A5',
    successSurface: '#1C3229',
    warning: '#FFB950',
    warningSurface: '#382A12',
    danger: '#FFC2C2',
    dangerSurface: '#3D1F1A',
    dangerFill: '#CC4400',
} as const;

export type ColorName = keyof typeof colors;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { thumbnail: 4, control: 8, card: 12, sheet: 20, pill: 999 } as const;

export const sizes = {
    icon: 20,
    iconLarge: 22,
    iconSmall: 14,
    touchTarget: 44,
    largeControl: 52,
    chip: 36,
    row: 50,
    header: 52,
    tabBar: 60,
    formWidth: 440,
    readableWidth: 720,
    /** Windows at least this wide get side margins of 24 and side-by-side layouts. */
    wideWindow: 700,
} as const;

export const opacities = { pressed: 0.7, disabled: 0.5 } as const;

export const shadows = { floating: `0 0 40px ${colors.page}`, focus: `0 0 0 4px ${colors.focusRing}` } as const;

export const MOTION_DURATION_MS = 300;

/** Caps system text scaling inside bars whose height is fixed. */
export const MAX_BAR_FONT_SCALE = 1.2;

/** Android's largest text size, and the one that WCAG asks for. iOS goes on to 3.5, where a line holds one word. */
export const MAX_FONT_SCALE = 2;

/** Above this, one word of a heading is wider than a phone. */
export const MAX_HEADING_FONT_SCALE = 1.5;

/** From this system text size, texts that share a line are stacked. */
export const LARGE_FONT_SCALE = 1.5;

export const HEADING_FONT = 'DelaGothicOne';

export const typography = {
    display: { fontFamily: HEADING_FONT, fontSize: 28, lineHeight: 36 },
    title: { fontFamily: HEADING_FONT, fontSize: 24, lineHeight: 32 },
    heading: { fontFamily: HEADING_FONT, fontSize: 20, lineHeight: 28 },
    headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
    input: { fontSize: 17 },
    body: { fontSize: 15, lineHeight: 21 },
    bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
    caption: { fontSize: 13, lineHeight: 18 },
    label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
    micro: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
