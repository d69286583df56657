import { useEffect, useRef } from 'react';

import { useIsFocused } from 'expo-router';

import type { GenerationJob } from '@/domain/records/generationJob';
import { announce } from '@/util/announce';

import { JOB_STATUS_LABELS } from './jobText';

/** Announces a change of `job.status` unless `name` is null. A list cell reused for another job announces nothing. */
export const useJobAnnouncement = ({ id, status }: GenerationJob, name: string | null): void => {
    const isFocused = useIsFocused();
    const previousRef = useRef({ id, status });

    useEffect(() => {
        const hasChanged = previousRef.current.id === id && previousRef.current.status !== status;
        previousRef.current = { id, status };
        if (hasChanged && isFocused && name !== null) announce(`${name}: ${JOB_STATUS_LABELS[status]}`);
    }, [id, status, name, isFocused]);
};
