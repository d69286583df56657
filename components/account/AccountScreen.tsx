import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';

import LinkRow from '@/components/primitives/LinkRow';
import ListRow from '@/components/primitives/ListRow';
import OptionPicker from '@/components/primitives/OptionPicker';
import RowGroup from '@/components/primitives/RowGroup';
import DetailScreen from '@/components/shell/DetailScreen';
import TwoColumnPage from '@/components/shell/TwoColumnPage';
import { useCurrentWorkspace } from '@/context/workspace';
import { useUpdateProfile } from '@/hooks/mutations/useUpdateProfile';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useAskName } from '@/sheets/NameSheet';
import { spacing } from '@/theme/tokens';

import ProfileSummary from './ProfileSummary';
import SignOutRow from './SignOutRow';

const UNIT_OPTIONS = [
    { value: 'metric', label: 'Metric' },
    { value: 'imperial', label: 'Imperial' },
] as const;

const AccountScreen = (): ReactNode => {
    const { profile } = useCurrentWorkspace();
    const updateProfile = useUpdateProfile();
    const askName = useAskName();
    const { hasLargeText } = useWindowLayout();

    const editName = (): Promise<void> =>
        askName({
            title: 'Your name',
            fieldLabel: 'Full name',
            initialName: profile.name,
            onSubmit: (name) => updateProfile.mutateAsync({ name }),
        });

    const unitPicker = (
        <OptionPicker
            label="Units"
            options={UNIT_OPTIONS}
            value={profile.unitSystem}
            onChange={(unitSystem) => updateProfile.mutate({ unitSystem })}
        />
    );

    return (
        <DetailScreen title="Account">
            <TwoColumnPage
                firstColumn={
                    <>
                        <ProfileSummary />
                        <RowGroup>
                            <ListRow label="Name" icon={User} value={profile.name} hasChevron onPress={editName} />
                            {hasLargeText ? (
                                <View>
                                    <ListRow label="Units" icon={Ruler} />
                                    <View style={styles.stackedPicker}>{unitPicker}</View>
                                </View>
                            ) : (
                                <ListRow label="Units" icon={Ruler} trailing={unitPicker} />
                            )}
                        </RowGroup>
                    </>
                }
                secondColumn={
                    <>
                        <RowGroup>
                            <LinkRow label="Credits and plan" icon={Sparkles} href="/account/credits" />
                            <LinkRow label="Privacy and AI" icon={ShieldCheck} href="/account/privacy" />
                            <LinkRow label="Saved looks" icon={ShoppingBag} href="/account/saved-looks" />
                        </RowGroup>
                        <RowGroup>
                            <SignOutRow />
                            <LinkRow label="Delete account" icon={Trash} isDanger href="/account/delete" />
                        </RowGroup>
                    </>
                }
            />
        </DetailScreen>
    );
};

export default AccountScreen;

const styles = StyleSheet.create({ stackedPicker: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
