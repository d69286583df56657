import type { ReactNode } from 'react';

import Columns2 from 'lucide-react-native/icons/columns-2';
import ImageIcon from 'lucide-react-native/icons/image';
import Share from 'lucide-react-native/icons/share';

import IconButton from '@/components/primitives/IconButton';
import { getVersionName } from '@/domain/projects/versions';
import type { Version } from '@/domain/records/version';
import { useShareComparison } from '@/hooks/mutations/useShareComparison';
import { useShareImage } from '@/hooks/mutations/useShareImage';
import { useOpenMenu } from '@/sheets/MenuSheet';

type ShareVersionButtonProps = { projectName: string; version: Version; otherVersion: Version | null };

const ShareVersionButton = ({ projectName, version, otherVersion }: ShareVersionButtonProps): ReactNode => {
    const openMenu = useOpenMenu();
    const shareImage = useShareImage();
    const shareComparison = useShareComparison();
    const { storageKey, width, height } = version.image;
    const versionName = getVersionName(version);

    const items = [
        {
            label: 'Render',
            description: `Full size, ${width} × ${height}`,
            icon: ImageIcon,
            onSelect: () => shareImage.mutate({ storageKey, name: `${versionName} - ${projectName}` }),
        },
        {
            label: 'Before and after',
            description: otherVersion ? `One image, with version ${otherVersion.number}` : 'Both in one image',
            icon: Columns2,
            onSelect: () =>
                shareComparison.mutate({
                    versionId: version.id,
                    otherVersionId: otherVersion?.id ?? null,
                    name: `${versionName} before and after - ${projectName}`,
                }),
        },
    ];
    return (
        <IconButton
            label="Share"
            icon={Share}
            isBusy={shareImage.isPending || shareComparison.isPending}
            onPress={() => openMenu({ title: `Share version ${version.number}`, items })}
        />
    );
};

export default ShareVersionButton;
