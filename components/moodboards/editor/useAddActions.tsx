import Armchair from 'lucide-react-native/icons/armchair';
import Upload from 'lucide-react-native/icons/upload';

import { useServices } from '@/context/services';
import { useOpenSheet } from '@/context/sheets';
import type { CatalogItem } from '@/domain/records/catalogItem';
import type { CollageItem } from '@/domain/records/moodboard';
import CatalogPickerSheet from '@/sheets/CatalogPickerSheet';
import { useOpenMenu } from '@/sheets/MenuSheet';
import ProjectImagesSheet from '@/sheets/ProjectImagesSheet';
import { showErrorToast } from '@/util/toasts';

import { useEditor } from './editorContext';
import { useEditColor } from './useEditColor';

type AddActions = Record<'uploadImages' | 'addProjectImages' | 'addMaterial' | 'addColor' | 'addProduct', () => void>;

/** Each action asks the user what to add, and adds it to the board. */
export const useAddActions = (): AddActions => {
    const { moodboard, itemImport } = useEditor();
    const { photoImporter } = useServices();
    const openSheet = useOpenSheet();
    const openMenu = useOpenMenu();
    const editColor = useEditColor();

    const uploadFiles = (type: CollageItem['type']): Promise<void> =>
        photoImporter
            .pickPhotos()
            .then((photos) => itemImport.importItems(photos.map((photo) => ({ kind: 'upload', type, photo }))))
            .catch(showErrorToast);

    const addFromCatalog = async (type: 'material' | 'product'): Promise<void> => {
        const catalogItem = await openSheet<CatalogItem>((close) => (
            <CatalogPickerSheet title={`Add a ${type}`} onClose={close} />
        ));
        if (catalogItem) await itemImport.importItems([{ kind: 'catalog', type, catalogItem }]);
    };

    const addProjectImages = async (): Promise<void> => {
        const assetIds = await openSheet<string[]>((close) => (
            <ProjectImagesSheet initialProjectId={moodboard.projectId} onClose={close} />
        ));
        if (assetIds) await itemImport.importItems(assetIds.map((assetId) => ({ kind: 'asset', assetId })));
    };

    const addMaterial = (): Promise<void> =>
        openMenu({
            title: 'Add a material',
            items: [
                { label: 'From the catalog', icon: Armchair, onSelect: () => addFromCatalog('material') },
                { label: 'Upload a sample', icon: Upload, onSelect: () => uploadFiles('material') },
            ],
        });

    return {
        uploadImages: () => uploadFiles('image'),
        addProjectImages,
        addMaterial,
        addColor: () => editColor(),
        addProduct: () => addFromCatalog('product'),
    };
};
