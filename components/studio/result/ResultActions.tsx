import type { ReactNode } from 'react';

import { useRouter } from 'expo-router';

import ActionButton from '@/components/primitives/ActionButton';
import { useCurrentWorkspace } from '@/context/workspace';
import { canChangeRecord } from '@/domain/permissions';
import type { GenerationJob } from '@/domain/records/generationJob';

import EditActions from './EditActions';

const ResultActions = ({ job }: { job: GenerationJob }): ReactNode => {
    const router = useRouter();
    const canEdit = canChangeRecord(useCurrentWorkspace(), job);
    return (
        <>
            {canEdit && <EditActions job={job} />}
            {job.versionNumber !== null && (
                <ActionButton
                    label={`Open version ${job.versionNumber}`}
                    onPress={() => router.push(`/versions/${job.resultAssetId}`)}
                />
            )}
        </>
    );
};

export default ResultActions;
