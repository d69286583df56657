import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ActionButton from '@/components/primitives/ActionButton';
import KeyboardScope from '@/components/primitives/KeyboardScope';
import DetailScreen from '@/components/shell/DetailScreen';
import { pickSofaDesign, type SofaConfig } from '@/domain/records/sofaConfig';
import { DEFAULT_DESIGN } from '@/domain/sofas/designEdits';
import { getDesignFields } from '@/domain/sofas/layOutSofa';
import { SOFA_LINES } from '@/domain/sofas/lines';
import { useSaveOwnedRecord } from '@/hooks/mutations/useSaveOwnedRecord';
import { usePlacedSofaQuery } from '@/hooks/queries/usePlacedSofaQuery';
import { useProjectQuery } from '@/hooks/queries/useProjectQuery';
import { useGoBack } from '@/hooks/useGoBack';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useConfirm } from '@/sheets/ConfirmSheet';
import { showSuccessToast } from '@/util/toasts';

import SofaActions from '../SofaActions';
import { useCreateSofa } from '../useCreateSofa';
import ViewPicker, { type SofaView } from '../ViewPicker';
import LayoutPanes from './LayoutPanes';
import RoomPanes from './RoomPanes';
import { useDesignEditor } from './useDesignEditor';

const DISCARD_CONFIRMATION = {
    title: 'Discard your changes?',
    text: 'This sofa has changes that are not saved to the project.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
};

/** `sofa` is null for one that has never been saved. */
const SofaEditor = ({ projectId, sofa }: { projectId: string; sofa: SofaConfig | null }): ReactNode => {
    const [view, setView] = useState<SofaView>('layout');
    const savedDesign = useMemo(() => (sofa ? pickSofaDesign(sofa) : DEFAULT_DESIGN), [sofa]);
    const editor = useDesignEditor(savedDesign);
    const { design, isChanged } = editor;
    const placedResult = usePlacedSofaQuery(design);
    const projectName = useProjectQuery(projectId).data?.name;
    const { isWide } = useWindowLayout();
    const confirm = useConfirm();
    const goBack = useGoBack(`/projects/${projectId}?tab=sofas`);
    const releaseGuard = useLeaveGuard(isChanged, () => confirm(DISCARD_CONFIRMATION));
    const createSofa = useCreateSofa(projectId, releaseGuard);
    const updateSofa = useSaveOwnedRecord('sofaConfigs');

    const saveDesign = (): void => {
        if (sofa === null) {
            void createSofa({ title: 'Save to project', initialName: `${SOFA_LINES[design.line].name} sofa`, design });
            return;
        }
        updateSofa.mutate(
            { id: sofa.id, ...getDesignFields(design) },
            { onSuccess: () => showSuccessToast('Saved to the project') },
        );
    };

    const isSaved = sofa !== null && !isChanged;
    const idleLabel = isSaved ? 'Saved' : isWide ? 'Save to project' : 'Save';
    const viewPicker = <ViewPicker value={view} onChange={setView} />;
    const actions = (
        <>
            {isWide && viewPicker}
            <SofaActions
                sofa={sofa}
                design={design}
                placedSofa={placedResult.data}
                projectName={projectName}
                onBeforeLeave={releaseGuard}
            />
            <ActionButton
                label={updateSofa.isPending ? 'Saving…' : idleLabel}
                variant={isSaved ? 'secondary' : 'primary'}
                isBusy={updateSofa.isPending}
                isDisabled={isSaved}
                onPress={saveDesign}
            />
        </>
    );

    return (
        <KeyboardScope shortcuts={{ 'mod+z': editor.undo, 'mod+shift+z': editor.redo }}>
            <DetailScreen
                title={sofa?.name ?? 'Sofa configurator'}
                subtitle={projectName}
                actions={actions}
                onBack={goBack}
            >
                {!isWide && <View style={styles.viewPicker}>{viewPicker}</View>}
                {view === 'layout' ? (
                    <LayoutPanes editor={editor} placedSofa={placedResult.data} />
                ) : (
                    <RoomPanes editor={editor} projectId={projectId} placedResult={placedResult} />
                )}
            </DetailScreen>
        </KeyboardScope>
    );
};

export default SofaEditor;

const styles = StyleSheet.create({ viewPicker: { alignItems: 'center' } });
