import type { ReactNode } from 'react';

import WifiOff from 'lucide-react-native/icons/wifi-off';

import InlineNotice from '@/components/primitives/InlineNotice';
import { useIsOffline } from '@/context/connection';

import SheetActions from './SheetActions';

type SaveActionsProps = { isNew: boolean; isSaving: boolean; onSave: () => void; onClose: () => void };

/** Ends a form that writes directly. A sent write cannot be canceled, so "Cancel" becomes "Close" while saving. */
const SaveActions = ({ isNew, isSaving, onSave, onClose }: SaveActionsProps): ReactNode => {
    const isOffline = useIsOffline();
    const saveLabel = isNew ? 'Create' : 'Save';
    return (
        <>
            {isOffline && !isSaving && (
                <InlineNotice tone="warning" icon={WifiOff} text="You can save this once you're back online." />
            )}
            <SheetActions
                confirmLabel={isSaving ? 'Saving…' : saveLabel}
                cancelLabel={isSaving ? 'Close' : 'Cancel'}
                isBusy={isSaving}
                onConfirm={onSave}
                onCancel={onClose}
            />
        </>
    );
};

export default SaveActions;
