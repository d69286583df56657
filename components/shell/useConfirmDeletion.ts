import { useNavigation } from 'expo-router';

import { useConfirm, type Confirmation } from '@/sheets/ConfirmSheet';
import { showSuccessToast } from '@/util/toasts';

type Deletion = Confirmation & {
    /** A `mutateAsync`, which shows its own failure. A `mutate` callback would be lost when the record unmounts. */
    deleteRecord: () => Promise<unknown>;
    successText: string;
    /** Not called when the user has left the screen before the reply. */
    leaveScreen: () => void;
};

/** Returns a function that asks, deletes the record that this screen shows, and leaves the screen. */
export const useConfirmDeletion = (): ((deletion: Deletion) => Promise<void>) => {
    const navigation = useNavigation();
    const confirm = useConfirm();

    return async ({ deleteRecord, successText, leaveScreen, ...confirmation }) => {
        if (!(await confirm(confirmation))) return;
        try {
            await deleteRecord();
        } catch {
            return;
        }
        showSuccessToast(successText);
        if (navigation.isFocused()) leaveScreen();
    };
};
