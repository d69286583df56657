import type { CatalogItem } from '../records/catalogItem';
import type { UnitSystem } from '../records/user';
import { normalizeText } from '../search';
import { formatDimensions } from '../units';

export const getCatalogSearchText = ({ name, category, finishes }: CatalogItem): string =>
    [name, category, ...finishes].join(' ');

/** "250 × 105 × 74 cm" when all three dimensions are known, otherwise the category. */
export const describeCatalogItem = (item: CatalogItem, unitSystem: UnitSystem): string => {
    const { widthCm, depthCm, heightCm } = item;
    if (widthCm === null || depthCm === null || heightCm === null) return item.category;
    return formatDimensions([widthCm, depthCm, heightCm], unitSystem);
};

export const listCategories = (items: CatalogItem[]): string[] =>
    [...new Set(items.map(({ category }) => category))].sort((first, second) => first.localeCompare(second));

/** A finish's swatch is the catalog item of the same name. */
export const findFinishItem = (items: CatalogItem[], finish: string): CatalogItem | undefined => {
    const sortName = normalizeText(finish);
    return items.find((item) => item.sortName === sortName);
};
