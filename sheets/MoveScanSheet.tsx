import { useMemo, useState, type ReactNode } from 'react';

import { orderBy } from 'es-toolkit';

import ActionButton from '@/components/primitives/ActionButton';
import AppText from '@/components/primitives/AppText';
import InlineNotice from '@/components/primitives/InlineNotice';
import ListRow from '@/components/primitives/ListRow';
import RowGroup from '@/components/primitives/RowGroup';
import SearchField from '@/components/primitives/SearchField';
import QueryStateView from '@/components/shell/QueryStateView';
import type { CloseSheet } from '@/context/sheets';
import type { Project } from '@/domain/records/project';
import { useAllProjectsQuery } from '@/hooks/queries/useAllProjectsQuery';
import { usePermission } from '@/hooks/usePermission';
import { useSearch } from '@/hooks/useSearch';
import { formatDay } from '@/util/dates';

import SheetLayout from './SheetLayout';

const MAX_ROW_COUNT = 6;

const getProjectName = ({ name }: Project): string => name;

const ProjectChoices = ({ projects, onSelect }: { projects: Project[]; onSelect: CloseSheet<Project> }): ReactNode => {
    const [searchText, setSearchText] = useState('');
    const openProjects = useMemo(
        () =>
            orderBy(
                projects.filter(({ isDeleting }) => !isDeleting),
                ['updatedAt'],
                ['desc'],
            ),
        [projects],
    );
    const matches = useSearch(openProjects, searchText, getProjectName) ?? [];

    return (
        <>
            {openProjects.length > MAX_ROW_COUNT && (
                <SearchField label="Search projects" value={searchText} onChangeText={setSearchText} />
            )}
            {matches.length === 0 ? (
                <AppText color="textSecondary">No projects found. The scan stays here until there is one.</AppText>
            ) : (
                <RowGroup isRaised>
                    {matches.slice(0, MAX_ROW_COUNT).map((project) => (
                        <ListRow
                            key={project.id}
                            label={project.name}
                            value={formatDay(project.updatedAt)}
                            onPress={() => onSelect(project)}
                        />
                    ))}
                </RowGroup>
            )}
        </>
    );
};

/** Asks for a project of the open workspace. */
const MoveScanSheet = ({ onClose }: { onClose: CloseSheet<Project> }): ReactNode => {
    const canCapture = usePermission('captureScan');
    const result = useAllProjectsQuery({ isEnabled: canCapture });

    return (
        <SheetLayout title="Move to a project" text="For a project in another workspace, switch to it first.">
            {canCapture ? (
                <QueryStateView result={result}>
                    {(projects) => <ProjectChoices projects={projects} onSelect={onClose} />}
                </QueryStateView>
            ) : (
                <InlineNotice text="Your role in this workspace doesn't include adding scans." />
            )}
            <ActionButton label="Cancel" variant="secondary" onPress={onClose} />
        </SheetLayout>
    );
};

export default MoveScanSheet;
