import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';

import StoredImageView from '@/components/media/StoredImageView';
import AppText from '@/components/primitives/AppText';
import IconButton from '@/components/primitives/IconButton';
import type { Version } from '@/domain/records/version';
import { radii, sizes, spacing } from '@/theme/tokens';

type SequenceRowProps = {
    version: Version;
    isFirst: boolean;
    isLast: boolean;
    onMove: (offset: -1 | 1) => void;
    onRemove: () => void;
};

const SequenceRow = ({
    version: { image, number },
    isFirst,
    isLast,
    onMove,
    onRemove,
}: SequenceRowProps): ReactNode => (
    <View style={styles.row}>
        <StoredImageView image={image} style={styles.image} />
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
            Version {number}
        </AppText>
        <IconButton
            label={`Move version ${number} earlier`}
            icon={ArrowUp}
            variant="plain"
            isDisabled={isFirst}
            onPress={() => onMove(-1)}
        />
        <IconButton
            label={`Move version ${number} later`}
            icon={ArrowDown}
            variant="plain"
            isDisabled={isLast}
            onPress={() => onMove(1)}
        />
        <IconButton label={`Remove version ${number}`} icon={X} variant="plain" onPress={onRemove} />
    </View>
);

export default SequenceRow;

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    image: { height: sizes.touchTarget, aspectRatio: 4 / 3, borderRadius: radii.control },
    name: { flex: 1, marginLeft: spacing.md },
});
