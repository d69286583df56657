import { escape } from 'es-toolkit';

/** HTML or SVG that is safe to insert into a document as it is. */
export type Markup = { readonly source: string };

type MarkupValue = Markup | string | number | null | false | MarkupValue[];

const renderValue = (value: MarkupValue): string => {
    if (value === null || value === false) return '';
    if (Array.isArray(value)) return value.map(renderValue).join('');
    return typeof value === 'object' ? value.source : escape(String(value));
};

/** A template tag that escapes every interpolated string, so that users' text stays text. */
export const markup = (literals: TemplateStringsArray, ...values: MarkupValue[]): Markup => ({
    source: literals.map((literal, index) => literal + renderValue(values[index] ?? null)).join(''),
});
