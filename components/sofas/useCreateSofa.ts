import { useRouter } from 'expo-router';

import type { SofaDesign } from '@/domain/records/sofaConfig';
import { getDesignFields } from '@/domain/sofas/layOutSofa';
import { useSaveOwnedRecord } from '@/hooks/mutations/useSaveOwnedRecord';
import { useAskName } from '@/sheets/NameSheet';
import { showSuccessToast } from '@/util/toasts';

type CreateRequest = { title: string; initialName: string; design: SofaDesign };

/** Returns a function that asks for a name, saves a new sofa, and replaces the current screen with it. */
export const useCreateSofa = (
    projectId: string,
    onBeforeLeave?: () => void,
): ((request: CreateRequest) => Promise<void>) => {
    const router = useRouter();
    const askName = useAskName();
    const saveSofa = useSaveOwnedRecord('sofaConfigs');

    return async ({ design, ...nameRequest }) => {
        let sofaId: string | undefined;
        await askName({
            ...nameRequest,
            fieldLabel: 'Sofa name',
            onSubmit: async (name) => {
                sofaId = await saveSofa.mutateAsync({ ...getDesignFields(design), name, projectId });
            },
        });
        if (sofaId === undefined) return;
        showSuccessToast('Saved to the project');
        onBeforeLeave?.();
        router.replace(`/sofas/${sofaId}`);
    };
};
