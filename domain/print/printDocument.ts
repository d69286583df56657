import { markup, type Markup } from './markup';

export const PRINT_COLORS = {
    paper: '#FFFFFF',
    ink: '#161616',
    muted: '#666666',
    rule: '#D9D9D9',
    wash: '#F4F2EE',
    accent: '#3569EE',
} as const;

const PIXELS_PER_INCH = 96;
const POINTS_PER_INCH = 72;

export const A4_PORTRAIT = { widthPt: 595, heightPt: 842 };
export const A4_LANDSCAPE = { widthPt: 842, heightPt: 595 };

/** `body` is a sequence of `<section class="page">` elements, each exactly one page. */
export type PrintDocument = {
    title: string;
    pageSize: { widthPt: number; heightPt: number };
    styles: Markup;
    body: Markup;
};

/** WebKit rounds the paper's height down to whole pixels, so a fraction of a pixel more would add a blank page. */
const getPageHeightPx = (heightPt: number): number => Math.floor((heightPt * PIXELS_PER_INCH) / POINTS_PER_INCH);

export const renderPrintDocument = (
    { title, pageSize: { widthPt, heightPt }, styles, body }: PrintDocument,
    headingFontDataUri: string,
): string =>
    markup`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>${title}</title>
<style>
@font-face { font-family: Heading; src: url(${headingFontDataUri}); }
@page { size: ${widthPt}pt ${heightPt}pt; margin: 0; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 10pt/1.45 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${PRINT_COLORS.ink}; overflow-wrap: anywhere; }
h1, h2 { font-family: Heading, sans-serif; font-weight: 400; line-height: 1.15; }
.page { position: relative; width: ${widthPt}pt; height: ${getPageHeightPx(heightPt)}px; padding: 36pt; overflow: hidden; }
.page + .page { break-before: page; }
.muted { color: ${PRINT_COLORS.muted}; }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
th, td { padding: 4pt 6pt; border-bottom: 0.5pt solid ${PRINT_COLORS.rule}; text-align: left; }
th { color: ${PRINT_COLORS.muted}; font-size: 8pt; font-weight: 600; }
.number { text-align: right; white-space: nowrap; }
${styles}
</style>
</head>
<body>${body}</body>
</html>`.source;
