import { useState, type ReactNode } from 'react';

import DetailScreen from '@/components/shell/DetailScreen';
import DetailSkeleton from '@/components/shell/DetailSkeleton';
import QueryStateView from '@/components/shell/QueryStateView';
import { getVersionName } from '@/domain/projects/versions';
import type { Version } from '@/domain/records/version';
import { useProjectQuery } from '@/hooks/queries/useProjectQuery';
import { useVersionQuery } from '@/hooks/queries/useVersionQuery';

import ShareVersionButton from './ShareVersionButton';
import VersionLayout from './VersionLayout';

const SKELETON_PICTURE_WIDTH_FRACTION = 0.72;

const VersionScreen = ({ versionId }: { versionId: string }): ReactNode => {
    const result = useVersionQuery(versionId);
    const project = useProjectQuery(result.data?.projectId ?? null).data;
    const [otherVersion, setOtherVersion] = useState<Version | null>(null);

    return (
        <DetailScreen
            title={result.data ? getVersionName(result.data) : 'Version'}
            subtitle={project?.name}
            actions={
                result.data &&
                project && (
                    <ShareVersionButton projectName={project.name} version={result.data} otherVersion={otherVersion} />
                )
            }
        >
            <QueryStateView
                result={result}
                skeleton={<DetailSkeleton pictureWidthFraction={SKELETON_PICTURE_WIDTH_FRACTION} />}
            >
                {(version) => (
                    <VersionLayout
                        version={version}
                        otherVersion={otherVersion}
                        canRestore={version.number < (project?.latestVersionNumber ?? 0)}
                        onCompare={setOtherVersion}
                    />
                )}
            </QueryStateView>
        </DetailScreen>
    );
};

export default VersionScreen;
