import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Plus from 'lucide-react-native/icons/plus';

import PendingScansNotice from '@/components/capture/PendingScansNotice';
import ActionButton from '@/components/primitives/ActionButton';
import OptionPicker from '@/components/primitives/OptionPicker';
import SearchField from '@/components/primitives/SearchField';
import PageHeading from '@/components/shell/PageHeading';
import RecordList from '@/components/shell/RecordList';
import { useOpenSheet } from '@/context/sheets';
import type { ProjectStatus } from '@/domain/records/project';
import { useClientNames } from '@/hooks/queries/useClientNames';
import { useProjectSearch } from '@/hooks/queries/useProjectSearch';
import { useProjectsQuery } from '@/hooks/queries/useProjectsQuery';
import { usePermission } from '@/hooks/usePermission';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import ProjectFormSheet from '@/sheets/ProjectFormSheet';
import { spacing } from '@/theme/tokens';

import ProjectsEmptyView from './ProjectsEmptyView';
import ProjectTile, { PROJECT_TILE_MIN_WIDTH } from './ProjectTile';

const STATUS_OPTIONS = [
    { value: 'active', label: 'Active' },
    { value: 'archived', label: 'Archived' },
    { value: 'all', label: 'All' },
] as const;

const ProjectsScreen = (): ReactNode => {
    const [status, setStatus] = useState<ProjectStatus | 'all'>('active');
    const [searchText, setSearchText] = useState('');
    const pagedResult = useProjectsQuery(status);
    const searchResult = useProjectSearch(searchText, status);
    // Firestore answers simultaneous listeners together, so the list of all clients would delay the first page.
    const clientNames = useClientNames({
        isEnabled: pagedResult.data !== undefined || searchResult.data !== undefined,
    });
    const canCreate = usePermission('editContent');
    const openSheet = useOpenSheet();
    const { isWide, isLandscape } = useWindowLayout();

    const isSearching = searchText.trim() !== '';
    const isCreateInEmptyView = !isSearching && status !== 'archived' && pagedResult.data?.length === 0;
    const createButton = canCreate && (
        <ActionButton
            label="New project"
            icon={Plus}
            onPress={() => openSheet<string>((close) => <ProjectFormSheet onClose={close} />)}
        />
    );
    // A portrait tablet has room beside the title for the button, but not for the filters too.
    const hasFilterRow = isWide && !isLandscape;
    const filters = (
        <>
            <SearchField
                label="Search projects or clients"
                value={searchText}
                onChangeText={setSearchText}
                style={hasFilterRow ? styles.fillingSearch : isWide && styles.wideSearch}
            />
            <OptionPicker label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
        </>
    );

    return (
        <RecordList
            result={isSearching ? searchResult : pagedResult}
            minColumnWidth={PROJECT_TILE_MIN_WIDTH}
            skeletonStyle={styles.skeleton}
            renderItem={(project) => <ProjectTile project={project} clientName={clientNames.get(project.clientId)} />}
            empty={<ProjectsEmptyView isSearching={isSearching} status={status} createButton={createButton} />}
            header={
                <>
                    <PageHeading title="Projects">
                        {!hasFilterRow && filters}
                        {!isCreateInEmptyView && createButton}
                    </PageHeading>
                    {hasFilterRow && <View style={styles.filterRow}>{filters}</View>}
                    <PendingScansNotice />
                </>
            }
        />
    );
};

export default ProjectsScreen;

const styles = StyleSheet.create({
    skeleton: { aspectRatio: 1.25 },
    wideSearch: { width: 260 },
    fillingSearch: { flex: 1 },
    filterRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.md },
});
