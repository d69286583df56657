import type { ReactNode } from 'react';

import { useRouter } from 'expo-router';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Sparkles from 'lucide-react-native/icons/sparkles';

import PillButton from '@/components/primitives/PillButton';
import { useActiveJobsQuery } from '@/hooks/queries/useActiveJobsQuery';
import { useCreditBalance } from '@/hooks/queries/useCreditBalance';
import { formatCount } from '@/util/text';

/** Links to the queue and, with `hasBalance`, to credits. Each shows its current count. */
const StudioStatusPills = ({ hasBalance = false }: { hasBalance?: boolean }): ReactNode => {
    const router = useRouter();
    const activeJobCount = useActiveJobsQuery().data?.length ?? 0;
    const creditBalance = useCreditBalance();

    return (
        <>
            <PillButton
                label={activeJobCount > 0 ? `${activeJobCount} running` : 'Queue'}
                icon={ListOrdered}
                onPress={() => router.push('/queue')}
            />
            {hasBalance && creditBalance !== undefined && (
                <PillButton
                    label={formatCount(creditBalance, 'credit')}
                    icon={Sparkles}
                    onPress={() => router.push('/account/credits')}
                />
            )}
        </>
    );
};

export default StudioStatusPills;
