import { sumBy, zip } from 'es-toolkit';

import type { Size } from '../fitSize';
import { insetRectangle } from '../geometry/rectangles';
import type { MoodboardItem, Slide, SlideLayout } from '../records/moodboard';
import { limitCrop, splitHorizontally, splitIntoGrid, splitVertically, type Frame, type GridShape } from './frames';
import { getItemImage } from './items';
import { getSlideItems } from './slides';

/** A slide's shorter side in slide units, whatever its size on screen. In a PDF, a unit is a point. */
export const SLIDE_SHORT_SIDE = 540;
export const LANDSCAPE_SLIDE_SIZE = { width: 960, height: SLIDE_SHORT_SIDE };
export const SLIDE_CORNER_RADIUS = 10;

export const SLIDE_TEXT_STYLES = {
    display: { fontSize: 46, lineHeight: 62, isHeading: true, isMuted: false },
    longDisplay: { fontSize: 26, lineHeight: 36, isHeading: true, isMuted: false },
    heading: { fontSize: 28, lineHeight: 40, isHeading: true, isMuted: false },
    caption: { fontSize: 19, lineHeight: 28, isHeading: false, isMuted: true },
    label: { fontSize: 18, lineHeight: 24, isHeading: false, isMuted: false },
    code: { fontSize: 16, lineHeight: 22, isHeading: false, isMuted: true },
};

export type SlideParagraph = { text: string; styleName: keyof typeof SLIDE_TEXT_STYLES; maxLineCount: number };

export type SlideElement =
    | { kind: 'item'; frame: Frame; item: MoodboardItem; isRounded: boolean }
    | { kind: 'text'; frame: Frame; paragraphs: SlideParagraph[]; isCentered: boolean };

const MARGIN = 36;
const GAP = 16;
const LABEL_GAP = 8;
const TITLE_TEXT_FRACTION = 0.44;
const MAX_SHORT_TITLE_LENGTH = 36;
/** A longer word does not fit on one line beside the image in the display style. */
const MAX_SHORT_WORD_LENGTH = 10;
const MAX_FULL_IMAGE_CROP = 1.8;
/** A generous estimate of a character's width, as a fraction of the font size. */
const CHARACTER_WIDTH = { heading: 0.75, body: 0.55, fullWidth: 1.1 };
/** Chinese, Japanese and Korean characters and emoji start here. */
const FIRST_FULL_WIDTH_CHARACTER = '\u2E80';

/** `maxCrop` is null where every cell is filled, whatever that crops. */
type CellShape = GridShape & { maxCrop: number | null };

const CELL_SHAPES: Record<Exclude<SlideLayout, 'title' | 'image'>, CellShape> = {
    pair: { cellAspectRatio: 1.2, maxCrop: 1.55 },
    grid: { cellAspectRatio: 1, maxCrop: null },
    palette: { cellAspectRatio: 0.5, maxCrop: null },
    products: { cellAspectRatio: 0.7, minCellAspectRatio: 0.7, maxCrop: 1.15 },
};

const createParagraph = (text: string, styleName: SlideParagraph['styleName'], width: number): SlideParagraph[] => {
    if (text.trim() === '') return [];
    const { fontSize, isHeading } = SLIDE_TEXT_STYLES[styleName];
    const narrowWidth = isHeading ? CHARACTER_WIDTH.heading : CHARACTER_WIDTH.body;
    const getCharacterWidth = (character: string): number =>
        character >= FIRST_FULL_WIDTH_CHARACTER ? CHARACTER_WIDTH.fullWidth : narrowWidth;
    const textWidth = fontSize * sumBy([...text], getCharacterWidth);
    return [{ text, styleName, maxLineCount: Math.ceil(textWidth / width) }];
};

const getTextHeight = (paragraphs: SlideParagraph[]): number =>
    sumBy(paragraphs, ({ styleName, maxLineCount }) => SLIDE_TEXT_STYLES[styleName].lineHeight * maxLineCount);

const createHeading = ({ title, caption }: Slide, width: number): SlideParagraph[] => [
    ...createParagraph(title, 'heading', width),
    ...createParagraph(caption, 'caption', width),
];

const createItemLabel = (item: MoodboardItem): SlideParagraph[] => [
    ...(item.label.trim() === '' ? [] : [{ text: item.label, styleName: 'label', maxLineCount: 1 } as const]),
    ...(item.type === 'color' ? [{ text: item.ref, styleName: 'code', maxLineCount: 1 } as const] : []),
];

const fitItem = (item: MoodboardItem, frame: Frame, maxCrop: number | null): Frame => {
    const image = getItemImage(item);
    return maxCrop === null ? frame : limitCrop(frame, image ? image.width / image.height : 1, maxCrop);
};

const isLandscape = ({ width, height }: Size): boolean => width > height;

/** An image with the orientation of `area` is cropped to fill it. Any other is shown whole. */
const fitFullImage = (item: MoodboardItem, area: Frame): Frame =>
    fitItem(item, area, isLandscape(getItemImage(item) ?? area) === isLandscape(area) ? MAX_FULL_IMAGE_CROP : 1);

const splitTitleCanvas = (canvas: Frame): { textFrame: Frame; imageFrame: Frame } => {
    if (isLandscape(canvas)) {
        const [textFrame, imageFrame] = splitHorizontally(canvas, canvas.width * TITLE_TEXT_FRACTION);
        return { textFrame, imageFrame };
    }
    const [imageFrame, textFrame] = splitVertically(canvas, canvas.height * (1 - TITLE_TEXT_FRACTION));
    return { textFrame, imageFrame };
};

const layOutTitle = ({ title, caption }: Slide, item: MoodboardItem | undefined, canvas: Frame): SlideElement[] => {
    const { textFrame, imageFrame } = splitTitleCanvas(canvas);
    const hasLongWord = title.split(/\s/).some((word) => word.length > MAX_SHORT_WORD_LENGTH);
    const titleStyleName = hasLongWord || title.length > MAX_SHORT_TITLE_LENGTH ? 'longDisplay' : 'display';
    const paragraphs: SlideParagraph[] = [
        { text: title, styleName: titleStyleName, maxLineCount: 7 },
        { text: caption, styleName: 'caption', maxLineCount: 7 },
    ];
    const frame = insetRectangle(item ? textFrame : canvas, MARGIN);
    const text = { kind: 'text', frame, paragraphs, isCentered: true } as const;
    return item ? [text, { kind: 'item', frame: imageFrame, item, isRounded: false }] : [text];
};

const layOutFullImage = (slide: Slide, item: MoodboardItem | undefined, canvas: Frame): SlideElement[] => {
    const paragraphs = createHeading(slide, canvas.width - 2 * MARGIN);
    const footerHeight = paragraphs.length === 0 ? 0 : getTextHeight(paragraphs) + 2 * GAP;
    const [imageArea] = splitVertically(canvas, canvas.height - footerHeight);
    const frame = item ? fitFullImage(item, imageArea) : imageArea;
    const footer = { x: MARGIN, y: frame.y + frame.height, width: canvas.width - 2 * MARGIN, height: footerHeight };
    const text = { kind: 'text', frame: footer, paragraphs, isCentered: true } as const;
    return item ? [{ kind: 'item', frame, item, isRounded: false }, text] : [text];
};

const layOutCells = (layout: keyof typeof CELL_SHAPES, items: MoodboardItem[], area: Frame): SlideElement[] => {
    const { maxCrop, ...gridShape } = CELL_SHAPES[layout];
    const cells = splitIntoGrid(area, { ...gridShape, cellCount: items.length, gap: GAP });
    const labelHeight = Math.max(0, ...items.map((item) => getTextHeight(createItemLabel(item))));
    const labelSpace = labelHeight === 0 ? 0 : labelHeight + LABEL_GAP;

    return zip(items, cells).flatMap(([item, cell]): SlideElement[] => {
        const frame = fitItem(item, { ...cell, height: cell.height - labelSpace }, maxCrop);
        const labelFrame = { ...frame, y: frame.y + frame.height + labelSpace - labelHeight, height: labelHeight };
        return [
            { kind: 'item', frame, item, isRounded: true },
            { kind: 'text', frame: labelFrame, paragraphs: createItemLabel(item), isCentered: false },
        ];
    });
};

/** Positions a slide's content on a canvas of `size` in slide units. The screen and the PDF both draw the result. */
export const layOutSlide = (slide: Slide, boardItems: MoodboardItem[], size: Size): SlideElement[] => {
    const canvas = { x: 0, y: 0, ...size };
    const items = getSlideItems(slide, boardItems);
    if (slide.layout === 'title') return layOutTitle(slide, items[0], canvas);
    if (slide.layout === 'image') return layOutFullImage(slide, items[0], canvas);

    const content = insetRectangle(canvas, MARGIN);
    const paragraphs = createHeading(slide, content.width);
    const [header, body] = splitVertically(content, paragraphs.length === 0 ? 0 : getTextHeight(paragraphs) + GAP);
    return [{ kind: 'text', frame: header, paragraphs, isCentered: false }, ...layOutCells(slide.layout, items, body)];
};
