import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import ImageOption from '@/components/media/ImageOption';
import AppText from '@/components/primitives/AppText';
import { getBeforeImage, getVersionName } from '@/domain/projects/versions';
import type { Version } from '@/domain/records/version';
import { useVersionsQuery } from '@/hooks/queries/useVersionsQuery';
import { spacing } from '@/theme/tokens';

const OPTION_WIDTH = 96;

type ComparisonPickerProps = {
    version: Version;
    /** Null compares `version` with its "Before" image. */
    otherVersion: Version | null;
    onChange: (otherVersion: Version | null) => void;
};

const ComparisonPicker = ({ version, otherVersion, onChange }: ComparisonPickerProps): ReactNode => {
    const { data: versions = [], loadMore } = useVersionsQuery(version.projectId);
    const beforeName = version.originalImage === null ? 'Source' : 'Original';
    return (
        <View style={styles.picker}>
            <AppText variant="label" color="textSecondary">
                Compare with
            </AppText>
            <FlatList
                horizontal
                role="radiogroup"
                aria-label="Compare with"
                data={[null, ...versions.filter(({ id }) => id !== version.id)]}
                keyExtractor={(option) => option?.id ?? 'before'}
                onEndReached={loadMore}
                renderItem={({ item: option }) => (
                    <ImageOption
                        image={option?.image ?? getBeforeImage(version)}
                        label={option ? getVersionName(option) : beforeName}
                        badgeText={option ? `v${option.number}` : beforeName}
                        isSelected={option?.id === otherVersion?.id}
                        onPress={() => onChange(option)}
                        style={styles.option}
                    />
                )}
            />
        </View>
    );
};

export default ComparisonPicker;

const styles = StyleSheet.create({ picker: { gap: spacing.sm }, option: { width: OPTION_WIDTH } });
