import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { zodResolver } from '@hookform/resolvers/zod';
import { pickBy } from 'es-toolkit';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import X from 'lucide-react-native/icons/x';
import { useController, useForm } from 'react-hook-form';

import AppText from '@/components/primitives/AppText';
import ControlledTextField from '@/components/primitives/ControlledTextField';
import IconButton from '@/components/primitives/IconButton';
import ListRow from '@/components/primitives/ListRow';
import RowGroup from '@/components/primitives/RowGroup';
import ProjectChooser from '@/components/projects/ProjectChooser';
import type { CloseSheet } from '@/context/sheets';
import { moodboardFormSchema } from '@/domain/forms/moodboardForms';
import type { Moodboard } from '@/domain/records/moodboard';
import { useCreateMoodboard } from '@/hooks/mutations/useCreateMoodboard';
import { useUpdateMoodboard } from '@/hooks/mutations/useUpdateMoodboard';
import { useProjectQuery } from '@/hooks/queries/useProjectQuery';
import { spacing } from '@/theme/tokens';

import SheetActions from './SheetActions';
import SheetLayout from './SheetLayout';

type ProjectFieldProps = { projectId: string | null; onChange: (projectId: string | null) => void };

const ProjectField = ({ projectId, onChange }: ProjectFieldProps): ReactNode => {
    const projectName = useProjectQuery(projectId).data?.name ?? 'Linked project';
    const unlinkButton = <IconButton label="Unlink project" icon={X} variant="plain" onPress={() => onChange(null)} />;
    return (
        <View style={styles.field}>
            <AppText variant="label">Project (optional)</AppText>
            {projectId === null ? (
                <ProjectChooser onChoose={({ id }) => onChange(id)} />
            ) : (
                <RowGroup isRaised>
                    <ListRow label={projectName} icon={LayoutGrid} trailing={unlinkButton} />
                </RowGroup>
            )}
        </View>
    );
};

type MoodboardFormSheetProps = {
    /** The board to change. Without it, the sheet creates one. */
    moodboard?: Moodboard;
    /** Receives the saved board's id. */
    onClose: CloseSheet<string>;
};

const MoodboardFormSheet = ({ moodboard, onClose }: MoodboardFormSheetProps): ReactNode => {
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(moodboardFormSchema),
        defaultValues: { title: moodboard?.title ?? '', projectId: moodboard?.projectId ?? null },
    });
    const projectField = useController({ control, name: 'projectId' }).field;
    const createMoodboard = useCreateMoodboard();
    const updateMoodboard = useUpdateMoodboard();
    const isSaving = createMoodboard.isPending || updateMoodboard.isPending;

    const submitForm = handleSubmit((values) => {
        if (isSaving) return;
        if (!moodboard) return createMoodboard.mutate(values, { onSuccess: (createdId) => onClose(createdId) });
        // An unchanged field is not sent, so it cannot undo what another tab saved while this sheet was open.
        const changes = pickBy(values, (value, fieldName) => value !== moodboard[fieldName]);
        updateMoodboard.mutate({ ...changes, id: moodboard.id }, { onSuccess: () => onClose(moodboard.id) });
    });

    return (
        <SheetLayout title={moodboard ? 'Board details' : 'New moodboard'} hasUnsavedInput={formState.isDirty}>
            <ControlledTextField control={control} name="title" label="Title" autoFocus onSubmitEditing={submitForm} />
            <ProjectField projectId={projectField.value} onChange={projectField.onChange} />
            <SheetActions
                confirmLabel={moodboard ? 'Save' : 'Create'}
                isBusy={isSaving}
                onConfirm={submitForm}
                onCancel={onClose}
            />
        </SheetLayout>
    );
};

export default MoodboardFormSheet;

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
