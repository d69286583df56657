import type { ReactNode } from 'react';

import { useRouter } from 'expo-router';

import PressableSurface from '@/components/primitives/PressableSurface';
import { useOpenSheet } from '@/context/sheets';
import { getItemName } from '@/domain/moodboards/items';
import MoodboardItemSheet from '@/sheets/MoodboardItemSheet';

import type { ItemFrameProps } from './itemFrame';

/** A product opens its catalog item. Anything else opens uncropped in a sheet. */
const OpenItemFrame = ({ item, style, children }: ItemFrameProps): ReactNode => {
    const router = useRouter();
    const openSheet = useOpenSheet();

    const openItem = async (): Promise<void> => {
        const catalogItemId =
            item.type === 'product'
                ? item.ref
                : await openSheet<string>((close) => <MoodboardItemSheet item={item} onClose={close} />);
        if (catalogItemId !== undefined) router.push(`/catalog/${catalogItemId}`);
    };

    return (
        <PressableSurface label={getItemName(item)} onPress={openItem} style={style}>
            {children}
        </PressableSurface>
    );
};

export default OpenItemFrame;
