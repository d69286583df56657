import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getProcessorNameOptions } from '@/api/queries/jobQueries';
import { useIsOffline } from '@/context/connection';
import { useServices } from '@/context/services';

export const useProcessorNameQuery = (): UseQueryResult<string> =>
    useQuery({ ...getProcessorNameOptions(useServices()), enabled: !useIsOffline() });
