import { useEffect, type ReactNode } from 'react';

import { useRouter } from 'expo-router';

import DetailScreen from '@/components/shell/DetailScreen';
import QueryStateView from '@/components/shell/QueryStateView';
import { useAssetsQuery } from '@/hooks/queries/useAssetsQuery';
import { useProjectQuery } from '@/hooks/queries/useProjectQuery';
import { formatDayAndTime } from '@/util/dates';
import { joinDetails } from '@/util/text';

import { IMAGE_KIND_NAMES, type ImageKind } from './imageKinds';
import ImagePager from './ImagePager';
import ImageViewerActions from './ImageViewerActions';

type ImageViewerScreenProps = { projectId: string; kind: ImageKind; assetId: string | undefined };

/** The route names the open image by id, so a teammate's new photo does not shift the viewer to another one. */
const ImageViewerScreen = ({ projectId, kind, assetId }: ImageViewerScreenProps): ReactNode => {
    const router = useRouter();
    const project = useProjectQuery(projectId).data;
    const result = useAssetsQuery(projectId, kind);
    const { data: assets = [], hasMore, loadMore } = result;
    const index = assetId === undefined ? 0 : assets.findIndex(({ id }) => id === assetId);
    const asset = assets[index];

    const needsNextPage = hasMore && (index === -1 || index >= assets.length - 2);
    useEffect(() => {
        if (needsNextPage) loadMore();
    }, [needsNextPage, loadMore]);

    if (asset === undefined) {
        const isMissing = result.data !== undefined && !hasMore;
        return (
            <DetailScreen title={IMAGE_KIND_NAMES[kind]} subtitle={project?.name}>
                <QueryStateView result={{ ...result, data: isMissing ? null : undefined }} />
            </DetailScreen>
        );
    }

    const name = `${IMAGE_KIND_NAMES[kind]} ${index + 1}`;
    return (
        <DetailScreen
            title={`${name} of ${assets.length}${hasMore ? '+' : ''}`}
            subtitle={joinDetails(formatDayAndTime(asset.createdAt), project?.name)}
            actions={project && <ImageViewerActions project={project} asset={asset} name={name} />}
        >
            <ImagePager
                assets={assets}
                index={index}
                label={name}
                onIndexChange={(nextIndex) => router.setParams({ assetId: assets[nextIndex]?.id })}
            />
        </DetailScreen>
    );
};

export default ImageViewerScreen;
