import type { ReactNode } from 'react';

import Building from 'lucide-react-native/icons/building';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';

import PendingScansWarning from '@/components/capture/PendingScansWarning';
import AppText from '@/components/primitives/AppText';
import InlineNotice from '@/components/primitives/InlineNotice';
import ListRow from '@/components/primitives/ListRow';
import RowGroup from '@/components/primitives/RowGroup';
import DetailScreen from '@/components/shell/DetailScreen';
import TwoColumnPage from '@/components/shell/TwoColumnPage';
import { useCurrentWorkspace } from '@/context/workspace';
import { useDeleteAccount } from '@/hooks/mutations/useDeleteAccount';
import { useActiveSubscription } from '@/hooks/queries/useActiveSubscription';
import { useReauthenticationProvider } from '@/hooks/queries/useReauthenticationProvider';
import { useConfirm } from '@/sheets/ConfirmSheet';

import PasswordConfirmationForm from './PasswordConfirmationForm';
import ProviderConfirmationForm from './ProviderConfirmationForm';

const CONSEQUENCES = [
    {
        icon: User,
        label: 'Your profile and credits',
        description: 'Deleted, with your AI choices and purchase history. Unused credits are lost.',
    },
    {
        icon: Building,
        label: 'Workspaces that only you are in',
        description: 'Deleted, with all their projects, images, scans, moodboards and clients.',
    },
    {
        icon: Users,
        label: 'Your work in shared workspaces',
        description: "Passes to an admin. If you're the only admin, a teammate becomes one.",
    },
    {
        icon: Smartphone,
        label: 'This device',
        description: "Downloads, drafts and scans that haven't synced are deleted.",
    },
];

const DeleteAccountScreen = (): ReactNode => {
    const { profile } = useCurrentWorkspace();
    const subscription = useActiveSubscription();
    const deletion = useDeleteAccount();
    const confirm = useConfirm();
    const provider = useReauthenticationProvider();
    const formProps = {
        submitLabel: deletion.isPending ? 'Deleting…' : 'Delete my account',
        isBusy: deletion.isPending,
    };

    const confirmDeletion = (): Promise<boolean> =>
        confirm({
            title: 'Delete your account?',
            text: `The account of ${profile.email} is deleted for good. This can't be undone.`,
            confirmLabel: 'Delete forever',
        });
    const deleteIfConfirmed = async (): Promise<void> => {
        if (await confirmDeletion()) deletion.mutate();
    };

    return (
        <DetailScreen title="Delete account" subtitle={profile.email}>
            <TwoColumnPage
                firstColumn={
                    <>
                        <AppText variant="heading">What happens</AppText>
                        <RowGroup>
                            {CONSEQUENCES.map((consequence) => (
                                <ListRow key={consequence.label} {...consequence} />
                            ))}
                        </RowGroup>
                        <PendingScansWarning consequence="Upload or export pending scans first, or they are lost." />
                        {subscription && (
                            <InlineNotice
                                tone="warning"
                                icon={TriangleAlert}
                                text="You have an active subscription. Deleting your account doesn't cancel it, so cancel it in the store first or you'll keep being charged."
                            />
                        )}
                    </>
                }
                secondColumn={
                    <>
                        <AppText variant="heading">Sign in again</AppText>
                        {provider === null && (
                            <PasswordConfirmationForm {...formProps} onReauthenticated={deleteIfConfirmed} />
                        )}
                        {provider && (
                            <ProviderConfirmationForm
                                {...formProps}
                                provider={provider}
                                confirmDeletion={confirmDeletion}
                                onReauthenticated={deletion.mutate}
                            />
                        )}
                    </>
                }
            />
        </DetailScreen>
    );
};

export default DeleteAccountScreen;
