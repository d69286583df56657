import Armchair from 'lucide-react-native/icons/armchair';
import Palette from 'lucide-react-native/icons/palette';

import { useOpenSheet } from '@/context/sheets';
import { DomainError } from '@/domain/errors/DomainError';
import type { CatalogItem } from '@/domain/records/catalogItem';
import type { Reference } from '@/domain/records/jobRequest';
import CatalogPickerSheet from '@/sheets/CatalogPickerSheet';
import MaterialPickerSheet from '@/sheets/MaterialPickerSheet';
import { useOpenMenu } from '@/sheets/MenuSheet';
import { showErrorToast } from '@/util/toasts';

/** Returns a function that asks for a catalog item or a moodboard material, and passes it to `onPick`. */
export const usePickReference = (projectId: string, onPick: (reference: Reference) => void): (() => void) => {
    const openMenu = useOpenMenu();
    const openSheet = useOpenSheet();

    const pickCatalogItem = async (): Promise<void> => {
        const item = await openSheet<CatalogItem>((close) => <CatalogPickerSheet title="Catalog" onClose={close} />);
        if (item === undefined) return;
        const [image] = item.images;
        if (image) onPick({ id: { type: 'catalogItem', catalogItemId: item.id }, name: item.name, image });
        else showErrorToast(new DomainError('reference_without_image', `catalog item ${item.id} has no image`));
    };
    const pickMaterial = async (): Promise<void> => {
        const reference = await openSheet<Reference>((close) => (
            <MaterialPickerSheet projectId={projectId} onClose={close} />
        ));
        if (reference !== undefined) onPick(reference);
    };

    return () =>
        void openMenu({
            title: 'Add a reference',
            text: 'Its picture shows the AI the piece or the finish you mean.',
            items: [
                { label: 'Catalog item', icon: Armchair, onSelect: pickCatalogItem },
                { label: 'Moodboard material', icon: Palette, onSelect: pickMaterial },
            ],
        });
};
