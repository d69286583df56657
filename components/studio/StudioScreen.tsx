import type { ReactNode } from 'react';

import { Redirect } from 'expo-router';

import DetailScreen from '@/components/shell/DetailScreen';
import QueryStateView from '@/components/shell/QueryStateView';
import { useAssetQuery } from '@/hooks/queries/useAssetQuery';
import { useProjectQuery } from '@/hooks/queries/useProjectQuery';
import { useVersionQuery } from '@/hooks/queries/useVersionQuery';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { joinDetails } from '@/util/text';

import DraftGate from './DraftGate';
import StudioEditor from './StudioEditor';
import StudioSkeleton from './StudioSkeleton';
import StudioStatusPills from './StudioStatusPills';

const StudioScreen = ({ assetId }: { assetId: string }): ReactNode => {
    const result = useAssetQuery(assetId);
    const asset = result.data;
    const project = useProjectQuery(asset?.projectId ?? null).data;
    // A render and its version share one id.
    const version = useVersionQuery(asset?.kind === 'render' ? assetId : null).data;
    const { isWide } = useWindowLayout();
    if (asset?.kind === 'video') return <Redirect href={`/projects/${asset.projectId}?tab=videos`} />;

    const photoOrigin = asset?.kind === 'photo' && (asset.sourceScanId === null ? 'from a photo' : 'from a scan');
    return (
        <DetailScreen
            title="Studio"
            subtitle={joinDetails(project?.name, version ? `from version ${version.number}` : photoOrigin)}
            actions={<StudioStatusPills hasBalance={isWide} />}
        >
            <QueryStateView result={result} skeleton={<StudioSkeleton />}>
                {(source) => (
                    <DraftGate key={source.id} assetId={source.id}>
                        <StudioEditor source={source} />
                    </DraftGate>
                )}
            </QueryStateView>
        </DetailScreen>
    );
};

export default StudioScreen;
