import type { ReactNode } from 'react';

import { useRouter } from 'expo-router';
import ImagePlus from 'lucide-react-native/icons/image-plus';

import ActionButton from '@/components/primitives/ActionButton';
import { useOpenSheet } from '@/context/sheets';
import type { Project } from '@/domain/records/project';
import { usePickPhotos } from '@/hooks/mutations/usePickPhotos';
import { usePermission } from '@/hooks/usePermission';
import type { PickedPhoto } from '@/services/types';
import PhotoImportSheet from '@/sheets/PhotoImportSheet';

const AddPhotoButton = ({ project }: { project: Project }): ReactNode => {
    const router = useRouter();
    const openSheet = useOpenSheet();
    const pickPhotos = usePickPhotos();
    if (!usePermission('editContent')) return null;

    const importPhotos = (photos: PickedPhoto[]): void => {
        if (photos.length === 0) return;
        router.setParams({ tab: 'images' });
        void openSheet((close) => <PhotoImportSheet projectId={project.id} photos={photos} onClose={close} />);
    };
    return (
        <ActionButton
            label="Add photo"
            icon={ImagePlus}
            isBusy={pickPhotos.isPending}
            onPress={() => pickPhotos.mutate(undefined, { onSuccess: importPhotos })}
        />
    );
};

export default AddPhotoButton;
