import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { uniqBy } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';

import StoredImageView from '@/components/media/StoredImageView';
import PressableSurface from '@/components/primitives/PressableSurface';
import { MAX_REFERENCE_COUNT } from '@/domain/jobs/limits';
import type { Reference } from '@/domain/records/jobRequest';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { usePickReference } from './usePickReference';

const TILE_SIZE = 68;

type ReferenceListProps = { projectId: string; references: Reference[]; onChange: (references: Reference[]) => void };

const getReferenceKey = ({ id }: Reference): string =>
    id.type === 'catalogItem' ? id.catalogItemId : `${id.moodboardId}/${id.itemId}`;

const ReferenceList = ({ projectId, references, onChange }: ReferenceListProps): ReactNode => {
    const pickReference = usePickReference(projectId, (reference) =>
        onChange(uniqBy([...references, reference], getReferenceKey)),
    );

    return (
        <View style={styles.list}>
            {references.map((reference) => (
                <PressableSurface
                    key={getReferenceKey(reference)}
                    label={`Remove reference ${reference.name}`}
                    onPress={() => onChange(references.filter((other) => other !== reference))}
                    style={styles.tile}
                >
                    <StoredImageView image={reference.image} style={StyleSheet.absoluteFill} />
                    <View style={styles.removeBadge}>
                        <X size={sizes.iconSmall} color={colors.text} />
                    </View>
                </PressableSurface>
            ))}
            {references.length < MAX_REFERENCE_COUNT && (
                <PressableSurface label="Add reference" onPress={pickReference} style={[styles.tile, styles.addTile]}>
                    <Plus size={sizes.icon} color={colors.textSecondary} />
                </PressableSurface>
            )}
        </View>
    );
};

export default ReferenceList;

const styles = StyleSheet.create({
    list: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.xs },
    tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.control, overflow: 'hidden' },
    addTile: {
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: colors.textSecondary,
    },
    removeBadge: {
        position: 'absolute',
        top: spacing.xs,
        right: spacing.xs,
        padding: 2,
        borderRadius: radii.pill,
        backgroundColor: colors.scrim,
    },
});
