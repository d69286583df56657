import type { ReactNode } from 'react';

import { useRouter } from 'expo-router';
import ListOrdered from 'lucide-react-native/icons/list-ordered';

import CreditBalancePill from '@/components/credits/CreditBalancePill';
import PillButton from '@/components/primitives/PillButton';
import { useActiveJobsQuery } from '@/hooks/queries/useActiveJobsQuery';

/** Links to the queue and, with `hasBalance`, to credits. Each shows its current count. */
const StudioStatusPills = ({ hasBalance = false }: { hasBalance?: boolean }): ReactNode => {
    const router = useRouter();
    const activeJobCount = useActiveJobsQuery().data?.length ?? 0;

    return (
        <>
            <PillButton
                label={activeJobCount > 0 ? `${activeJobCount} running` : 'Queue'}
                icon={ListOrdered}
                onPress={() => router.push('/queue')}
            />
            {hasBalance && <CreditBalancePill />}
        </>
    );
};

export default StudioStatusPills;
