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
import { useSaveOwnedRecord } from '@/hooks/mutations/useSaveOwnedRecord';
import { useProjectQuery } from '@/hooks/queries/useProjectQuery';
import { spacing } from '@/theme/tokens';

import SaveActions from './SaveActions';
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
    const saveMoodboard = useSaveOwnedRecord('moodboards');

    const submitForm = handleSubmit((values) => {
        if (saveMoodboard.isPending) return;
        // An unchanged field is not sent, so it cannot undo what another tab saved while this sheet was open.
        const fields = moodboard
            ? { ...pickBy(values, (value, fieldName) => value !== moodboard[fieldName]), id: moodboard.id }
            : { ...values, items: [], slides: [], revision: 0 };
        saveMoodboard.mutate(fields, { onSuccess: (savedId) => onClose(savedId) });
    });

    return (
        <SheetLayout title={moodboard ? 'Board details' : 'New moodboard'} hasUnsavedInput={formState.isDirty}>
            <ControlledTextField control={control} name="title" label="Title" autoFocus onSubmitEditing={submitForm} />
            <ProjectField projectId={projectField.value} onChange={projectField.onChange} />
            <SaveActions isNew={!moodboard} isSaving={saveMoodboard.isPending} onSave={submitForm} onClose={onClose} />
        </SheetLayout>
    );
};

export default MoodboardFormSheet;

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
