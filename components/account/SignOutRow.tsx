import type { ReactNode } from 'react';

import LogOut from 'lucide-react-native/icons/log-out';

import PendingScansWarning from '@/components/capture/PendingScansWarning';
import ListRow from '@/components/primitives/ListRow';
import { useSignOut } from '@/hooks/mutations/useSignOut';
import { useConfirm } from '@/sheets/ConfirmSheet';

const SignOutRow = (): ReactNode => {
    const confirm = useConfirm();
    const signOut = useSignOut();

    const confirmSignOut = async (): Promise<void> => {
        const isConfirmed = await confirm({
            title: 'Sign out?',
            text: 'Downloaded projects and images are removed from this device. Your pending scans and drafts stay, and are here when you sign in again.',
            notice: <PendingScansWarning consequence="Only your account on this device can upload pending scans." />,
            confirmLabel: 'Sign out',
        });
        if (isConfirmed) signOut.mutate();
    };

    return <ListRow label="Sign out" icon={LogOut} isDanger onPress={confirmSignOut} />;
};

export default SignOutRow;
