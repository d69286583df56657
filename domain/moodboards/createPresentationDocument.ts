import { markup, type Markup } from '../print/markup';
import { PRINT_COLORS, type PrintDocument } from '../print/printDocument';
import type { Moodboard, MoodboardItem } from '../records/moodboard';
import type { Frame } from './frames';
import {
    LANDSCAPE_SLIDE_SIZE,
    layOutSlide,
    SLIDE_CORNER_RADIUS,
    SLIDE_TEXT_STYLES,
    type SlideElement,
    type SlideParagraph,
} from './layOutSlide';

/** Data URIs by item id. */
type ImageUris = ReadonlyMap<string, string>;

const STYLES = markup`
.element { position: absolute; overflow: hidden; }
.item { background: ${PRINT_COLORS.wash}; }
.item img { display: block; width: 100%; height: 100%; object-fit: cover; }
.swatch { height: 100%; border-radius: inherit; border: 0.5pt solid ${PRINT_COLORS.rule}; }
.text { display: flex; flex-direction: column; }
.text > * { display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden; flex: none; text-align: left; }
.centered { justify-content: center; }`;

const renderPosition = ({ x, y, width, height }: Frame): Markup =>
    markup`left: ${x}pt; top: ${y}pt; width: ${width}pt; height: ${height}pt`;

const renderParagraph = ({ text, styleName, maxLineCount }: SlideParagraph): Markup => {
    const { fontSize, lineHeight, isHeading, isMuted } = SLIDE_TEXT_STYLES[styleName];
    const tagName = isHeading ? 'h2' : 'p';
    const style = markup`font-size: ${fontSize}pt; line-height: ${lineHeight}pt; -webkit-line-clamp: ${maxLineCount}`;
    return markup`<${tagName} dir="auto" class="${isMuted && 'muted'}" style="${style}">${text}</${tagName}>`;
};

const renderItem = (item: MoodboardItem, imageUris: ImageUris): Markup | null => {
    if (item.type === 'color') return markup`<div class="swatch" style="background: ${item.ref}"></div>`;
    const uri = imageUris.get(item.id);
    return uri === undefined ? null : markup`<img src="${uri}" alt="${item.label}">`;
};

const renderElement = (element: SlideElement, imageUris: ImageUris): Markup => {
    const position = renderPosition(element.frame);
    if (element.kind === 'text') {
        const paragraphs = element.paragraphs.map(renderParagraph);
        return markup`<div class="element text ${element.isCentered && 'centered'}" style="${position}">${paragraphs}</div>`;
    }
    const style = markup`${position}; border-radius: ${element.isRounded ? SLIDE_CORNER_RADIUS : 0}pt`;
    return markup`<div class="element item" style="${style}">${renderItem(element.item, imageUris)}</div>`;
};

/** One 16:9 page per slide. */
export const createPresentationDocument = (
    { title, items, slides }: Pick<Moodboard, 'title' | 'items' | 'slides'>,
    imageUris: ImageUris,
): PrintDocument => {
    const pages = slides.map((slide) => {
        const elements = layOutSlide(slide, items, LANDSCAPE_SLIDE_SIZE);
        return markup`<section class="page">${elements.map((element) => renderElement(element, imageUris))}</section>`;
    });
    return {
        title,
        pageSize: { widthPt: LANDSCAPE_SLIDE_SIZE.width, heightPt: LANDSCAPE_SLIDE_SIZE.height },
        styles: STYLES,
        body: markup`${pages}`,
    };
};
