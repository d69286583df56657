import { memo, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useRouter } from 'expo-router';

import AppText from '@/components/primitives/AppText';
import { useCurrentWorkspace } from '@/context/workspace';
import type { Asset } from '@/domain/records/asset';
import { findRootAssetId, listOpenJobs } from '@/domain/studio/filmstrip';
import { useAssetQuery } from '@/hooks/queries/useAssetQuery';
import { useProjectJobsQuery } from '@/hooks/queries/useProjectJobsQuery';
import { useVersionsQuery } from '@/hooks/queries/useVersionsQuery';

import FilmstripTile, { FILMSTRIP_TILE_WIDTH } from './FilmstripTile';
import JobTile from './JobTile';

/** The photo behind `source`, the project's versions, then the user's jobs that are running or not yet saved. */
const Filmstrip = ({ source }: { source: Asset }): ReactNode => {
    const router = useRouter();
    const { userId } = useCurrentWorkspace();
    const scrollRef = useRef<ScrollView>(null);
    const { data: newestVersions = [], hasMore, loadMore } = useVersionsQuery(source.projectId);
    const jobs = listOpenJobs(useProjectJobsQuery(source.projectId).data ?? [], userId);
    const root = useAssetQuery(findRootAssetId(source.id, newestVersions)).data;

    const versions = [...newestVersions].reverse();
    const selectedIndex = versions.findIndex(({ assetId }) => assetId === source.id);
    useEffect(() => {
        scrollRef.current?.scrollTo({ x: Math.max(0, selectedIndex - 1) * FILMSTRIP_TILE_WIDTH, animated: false });
    }, [selectedIndex]);

    const getSourceProps = (assetId: string): { isSelected: boolean; onPress: () => void } => ({
        isSelected: assetId === source.id,
        onPress: () => router.setParams({ assetId }),
    });

    return (
        <ScrollView ref={scrollRef} horizontal indicatorStyle="white" style={styles.strip}>
            {root?.kind === 'photo' && (
                <FilmstripTile {...getSourceProps(root.id)} label="Photo" badge="Photo" image={root} />
            )}
            {hasMore && (
                <FilmstripTile label="Load earlier versions" onPress={loadMore}>
                    <AppText variant="label" color="link" isCentered>
                        Earlier
                    </AppText>
                </FilmstripTile>
            )}
            {versions.map(({ id, assetId, number, image }) => (
                <FilmstripTile
                    key={id}
                    {...getSourceProps(assetId)}
                    label={`Version ${number}`}
                    badge={`v${number}`}
                    image={image}
                />
            ))}
            {jobs.map((job) => (
                <JobTile
                    key={job.id}
                    job={job}
                    name="Result"
                    badge="Not saved"
                    onPress={() => router.push(`/results/${job.id}`)}
                />
            ))}
        </ScrollView>
    );
};

export default memo(Filmstrip);

const styles = StyleSheet.create({ strip: { flex: 1 } });
