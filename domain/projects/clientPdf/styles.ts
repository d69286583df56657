import { markup } from '../../print/markup';
import { PRINT_COLORS } from '../../print/printDocument';

export const CLIENT_PDF_STYLES = markup`
img { display: block; object-fit: cover; }
h1, h2, .client, .note { unicode-bidi: plaintext; }
.eyebrow { font-size: 7.5pt; font-weight: 600; letter-spacing: 1.4pt; text-transform: uppercase; color: ${PRINT_COLORS.muted}; }
.single-line { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }

.cover { display: flex; padding: 0; background: ${PRINT_COLORS.wash}; }
.cover img { flex: none; width: 540pt; height: 100%; }
.cover-text { flex: 1; min-width: 0; display: flex; flex-direction: column; justify-content: space-between; padding: 40pt 36pt; }
.studio { font-family: Heading, sans-serif; font-size: 11pt; line-height: 1.3; }
.cover h1 { margin: 12pt 0 20pt; font-size: 30pt; }
.cover h1.long { font-size: 16pt; }
.cover-details { display: grid; gap: 10pt; padding-top: 14pt; border-top: 0.75pt solid ${PRINT_COLORS.ink}; }

.spread { display: flex; gap: 28pt; height: 490pt; }
.main { flex: none; width: 532pt; display: flex; flex-direction: column; justify-content: center; align-items: center; }
.aside { flex: 1; min-width: 0; display: flex; flex-direction: column; justify-content: space-between; gap: 14pt; }
.pair { height: auto; min-height: 300pt; }
.centered { height: 490pt; display: flex; flex-direction: column; justify-content: center; }
.index { font-family: Heading, sans-serif; font-size: 11pt; padding-bottom: 8pt; margin-bottom: 12pt; border-bottom: 0.75pt solid ${PRINT_COLORS.ink}; }
.aside h2 { margin-bottom: 8pt; font-size: 17pt; }
.aside h2.long { font-size: 11pt; line-height: 1.3; }
.note { margin-bottom: 8pt; font-size: 9pt; }
.area { font: 26pt/1.5 Heading, sans-serif; }
figcaption { padding-top: 7pt; }

footer { position: absolute; left: 36pt; right: 36pt; bottom: 24pt; display: flex; gap: 24pt; padding-top: 8pt; border-top: 0.5pt solid ${PRINT_COLORS.rule}; font-size: 7.5pt; color: ${PRINT_COLORS.muted}; }
footer .single-line { flex: 1; }
footer .single-line + .single-line { text-align: right; }
`;
