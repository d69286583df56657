import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { capitalize } from 'es-toolkit';

import AppText from '@/components/primitives/AppText';
import OptionPicker from '@/components/primitives/OptionPicker';
import { armTypeSchema } from '@/domain/records/sofaConfig';
import { acceptsArm } from '@/domain/sofas/layOutSofa';
import { sizes, spacing } from '@/theme/tokens';

import type { DesignEditor } from './useDesignEditor';

const ARM_OPTIONS = armTypeSchema.options.map((value) => ({ value, label: capitalize(value) }));
const ENDS = [
    { field: 'leftArm', label: 'Left arm', moduleIndex: 0 },
    { field: 'rightArm', label: 'Right arm', moduleIndex: -1 },
] as const;

const ArmPickers = ({ editor: { design, editDesign } }: { editor: DesignEditor }): ReactNode => (
    <View>
        {ENDS.map(({ field, label, moduleIndex }) => {
            const endModule = design.modules.at(moduleIndex);
            return (
                <View key={field} style={styles.row}>
                    <AppText variant="label" color="textSecondary">
                        {label}
                    </AppText>
                    {acceptsArm(endModule) ? (
                        <OptionPicker
                            label={label}
                            options={ARM_OPTIONS}
                            value={design[field]}
                            onChange={(arm) => editDesign({ [field]: arm })}
                        />
                    ) : (
                        <AppText variant="caption" color="textSecondary">
                            The {endModule} takes no arm
                        </AppText>
                    )}
                </View>
            );
        })}
    </View>
);

export default ArmPickers;

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.sm,
    },
});
