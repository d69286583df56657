import type { ReactNode } from 'react';

import User from 'lucide-react-native/icons/user';

import { useClientNames } from '@/hooks/queries/useClientNames';

import ClientPickerSheet from './ClientPickerSheet';
import PickerRow from './PickerRow';

type ClientPickerRowProps = { clientId: string | null; onChange: (clientId: string | null) => void };

const ClientPickerRow = ({ clientId, onChange }: ClientPickerRowProps): ReactNode => (
    <PickerRow<string | null>
        label="Client"
        icon={User}
        valueText={useClientNames().get(clientId) ?? 'None'}
        renderPicker={(close) => <ClientPickerSheet onClose={close} />}
        onChange={onChange}
    />
);

export default ClientPickerRow;
