import type { ReactNode } from 'react';

import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers';
import PenTool from 'lucide-react-native/icons/pen-tool';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import ActionButton from '@/components/primitives/ActionButton';
import { useOpenSheet } from '@/context/sheets';
import type { GenerationJob } from '@/domain/records/generationJob';
import { useOpenMenu } from '@/sheets/MenuSheet';
import SaveRenderSheet, { type SavedRender } from '@/sheets/SaveRenderSheet';
import { showSuccessToast } from '@/util/toasts';

import { useReopenRequest } from './useReopenRequest';

/** Refine and "Save as render", for the job's owner. */
const EditActions = ({ job }: { job: GenerationJob }): ReactNode => {
    const router = useRouter();
    const openSheet = useOpenSheet();
    const openMenu = useOpenMenu();
    const reopenRequest = useReopenRequest(job);
    const hasResult = job.resultImage !== null;
    const isSaved = job.resultAssetId !== null;

    /** Resolves to the id of the new version and its render, or to undefined when the user cancels. */
    const saveRender = async (): Promise<string | undefined> => {
        const saved = await openSheet<SavedRender>((close) => <SaveRenderSheet jobId={job.id} onClose={close} />);
        if (saved) showSuccessToast(`Saved as version ${saved.versionNumber}`);
        return saved?.versionId;
    };
    const continueFromResult = async (): Promise<void> => {
        const assetId = job.resultAssetId ?? (await saveRender());
        if (assetId !== undefined) router.dismissTo(`/studio/${assetId}`);
    };
    const refineResult = (): Promise<void> | undefined => {
        if (reopenRequest === null) return undefined;
        if (!hasResult) return reopenRequest();
        return openMenu({
            title: 'Refine',
            items: [
                {
                    label: isSaved ? 'Continue from this result' : 'Save and continue from this result',
                    description: 'Make the next change on top of it.',
                    icon: Layers,
                    onSelect: continueFromResult,
                },
                {
                    label: 'Adjust the request',
                    description: 'Go back to the source image, with these marks and this prompt.',
                    icon: SlidersHorizontal,
                    onSelect: reopenRequest,
                },
            ],
        });
    };

    return (
        <>
            <ActionButton
                label="Refine"
                icon={PenTool}
                variant="secondary"
                isDisabled={reopenRequest === null}
                onPress={refineResult}
            />
            {!isSaved && (
                <ActionButton label="Save as render" icon={Check} isDisabled={!hasResult} onPress={saveRender} />
            )}
        </>
    );
};

export default EditActions;
