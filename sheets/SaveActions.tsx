import type { ReactNode } from 'react';

import SheetActions from './SheetActions';

type SaveActionsProps = { isNew: boolean; isSaving: boolean; onSave: () => void; onClose: () => void };

/** Ends a form that writes directly. A sent write cannot be canceled, so "Cancel" becomes "Close" while saving. */
const SaveActions = ({ isNew, isSaving, onSave, onClose }: SaveActionsProps): ReactNode => {
    const saveLabel = isNew ? 'Create' : 'Save';
    return (
        <SheetActions
            confirmLabel={isSaving ? 'Saving…' : saveLabel}
            cancelLabel={isSaving ? 'Close' : 'Cancel'}
            isBusy={isSaving}
            onConfirm={onSave}
            onCancel={onClose}
        />
    );
};

export default SaveActions;
