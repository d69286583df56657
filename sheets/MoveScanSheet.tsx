import type { ReactNode } from 'react';

import ActionButton from '@/components/primitives/ActionButton';
import InlineNotice from '@/components/primitives/InlineNotice';
import ProjectChooser from '@/components/projects/ProjectChooser';
import type { CloseSheet } from '@/context/sheets';
import type { Project } from '@/domain/records/project';
import { usePermission } from '@/hooks/usePermission';

import SheetLayout from './SheetLayout';

/** Asks for a project of the open workspace. */
const MoveScanSheet = ({ onClose }: { onClose: CloseSheet<Project> }): ReactNode => {
    const canCapture = usePermission('captureScan');

    return (
        <SheetLayout title="Move to a project" text="For a project in another workspace, switch to it first.">
            {canCapture ? (
                <ProjectChooser onChoose={onClose} />
            ) : (
                <InlineNotice text="Your role in this workspace doesn't include adding scans." />
            )}
            <ActionButton label="Cancel" variant="secondary" onPress={onClose} />
        </SheetLayout>
    );
};

export default MoveScanSheet;
