import type { ReactNode } from 'react';

import Plus from 'lucide-react-native/icons/plus';

import ActionButton from '@/components/primitives/ActionButton';
import { useOpenSheet } from '@/context/sheets';
import { useCurrency } from '@/hooks/queries/useCurrency';
import { usePermission } from '@/hooks/usePermission';
import OpportunityFormSheet from '@/sheets/OpportunityFormSheet';

const NewOpportunityButton = ({ clientId = null }: { clientId?: string | null }): ReactNode => {
    const openSheet = useOpenSheet();
    const currency = useCurrency();
    const canCreate = usePermission('editContent');
    if (!canCreate || currency === undefined) return null;

    const openForm = (): Promise<void> =>
        openSheet((close) => <OpportunityFormSheet opportunity={{ clientId }} currency={currency} onClose={close} />);
    return <ActionButton label="New opportunity" icon={Plus} onPress={openForm} />;
};

export default NewOpportunityButton;
