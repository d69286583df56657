import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { orderBy } from 'es-toolkit';

import StoredImageView from '@/components/media/StoredImageView';
import AppText from '@/components/primitives/AppText';
import ListRow from '@/components/primitives/ListRow';
import RowGroup from '@/components/primitives/RowGroup';
import SearchField from '@/components/primitives/SearchField';
import QueryStateView from '@/components/shell/QueryStateView';
import type { Project } from '@/domain/records/project';
import { useAllProjectsQuery } from '@/hooks/queries/useAllProjectsQuery';
import { useSearch } from '@/hooks/useSearch';
import { radii, sizes, spacing } from '@/theme/tokens';
import { formatNumber } from '@/util/text';

import BlankCover from './BlankCover';

const MAX_ROW_COUNT = 5;

const getProjectName = ({ name }: Project): string => name;

/** The most recently changed projects, and a search over all of them. */
const ProjectChooser = ({ onChoose }: { onChoose: (project: Project) => void }): ReactNode => {
    const [searchText, setSearchText] = useState('');
    const result = useAllProjectsQuery();
    const openProjects = useMemo(() => {
        const projects = result.data?.filter(({ isDeleting }) => !isDeleting);
        return projects && orderBy(projects, ['updatedAt'], ['desc']);
    }, [result.data]);
    const matches = useSearch(openProjects, searchText, getProjectName);

    const renderRow = (project: Project): ReactNode => (
        <ListRow
            key={project.id}
            label={project.name}
            onPress={() => onChoose(project)}
            leading={
                project.cover ? (
                    <StoredImageView image={project.cover} style={styles.cover} />
                ) : (
                    <View style={styles.cover}>
                        <BlankCover />
                    </View>
                )
            }
        />
    );

    return (
        <View style={styles.chooser}>
            <SearchField label="Search projects" value={searchText} onChangeText={setSearchText} />
            <QueryStateView result={{ ...result, data: matches }}>
                {(projects) => (
                    <>
                        <RowGroup isRaised>{projects.slice(0, MAX_ROW_COUNT).map(renderRow)}</RowGroup>
                        {projects.length === 0 && <AppText color="textSecondary">No projects found.</AppText>}
                        {projects.length > MAX_ROW_COUNT && (
                            <AppText variant="caption" color="textSecondary">
                                {`${formatNumber(projects.length - MAX_ROW_COUNT)} more. Search to see them.`}
                            </AppText>
                        )}
                    </>
                )}
            </QueryStateView>
        </View>
    );
};

export default ProjectChooser;

const styles = StyleSheet.create({
    chooser: { gap: spacing.sm },
    cover: {
        width: sizes.touchTarget,
        height: spacing.xxl,
        borderRadius: radii.thumbnail,
        overflow: 'hidden',
    },
});
