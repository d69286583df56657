import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import {
    launchImageLibraryAsync,
    UIImagePickerPreferredAssetRepresentationMode,
    type ImagePickerAsset,
} from 'expo-image-picker';

import { MAX_PHOTOS_PER_IMPORT } from '@/domain/photos/limits';
import { assertPhotoPixelCount, getImportedSize, PHOTO_HEADER_BYTE_COUNT } from '@/domain/photos/photoChecks';

import { IMPORT_JPEG_QUALITY, type PhotoSource } from '../createPhotoImporter';
import type { LocalFile } from '../types';

const readHeader = (file: File): Uint8Array => {
    const handle = file.open();
    try {
        return handle.readBytes(PHOTO_HEADER_BYTE_COUNT);
    } finally {
        handle.close();
    }
};

/** The size comes from the decoded image, because Android's picker swaps the sides of a rotated photo. */
const saveDownscaledJpeg = async (context: ImageManipulatorContext): Promise<string> => {
    const uprightImage = await context.renderAsync();
    const importedSize = getImportedSize(uprightImage);
    uprightImage.release();

    const image = await context.resize(importedSize).renderAsync();
    const { uri } = await image
        .saveAsync({ format: SaveFormat.JPEG, compress: IMPORT_JPEG_QUALITY })
        .finally(() => image.release());
    return uri;
};

const convertToJpeg = async (asset: ImagePickerAsset): Promise<LocalFile> => {
    assertPhotoPixelCount(asset);
    const context = ImageManipulator.manipulate(asset.uri);
    const uri = await saveDownscaledJpeg(context).finally(() => context.release());
    return { uri, contentType: 'image/jpeg', byteSize: new File(uri).size };
};

export const pickNativePhotos = async (): Promise<PhotoSource[]> => {
    const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: MAX_PHOTOS_PER_IMPORT,
        // With these two options the picker copies the original files and decodes none of them.
        quality: 1,
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return (assets ?? []).map((asset, index) => {
        const file = new File(asset.uri);
        return {
            fileName: asset.fileName ?? `Photo ${index + 1}`,
            uri: asset.uri,
            byteSize: file.size,
            readHeader: async () => readHeader(file),
            convertToJpeg: () => convertToJpeg(asset),
        };
    });
};
