import type { ReactNode } from 'react';

import { useRouter } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';

import PillButton from '@/components/primitives/PillButton';
import { useCreditBalance } from '@/hooks/queries/useCreditBalance';
import { formatCount } from '@/util/text';

/** Links to the credits screen. Renders nothing until the balance is known. */
const CreditBalancePill = (): ReactNode => {
    const router = useRouter();
    const balance = useCreditBalance();
    if (balance === undefined) return null;

    return (
        <PillButton
            label={formatCount(balance, 'credit')}
            icon={Sparkles}
            onPress={() => router.push('/account/credits')}
        />
    );
};

export default CreditBalancePill;
