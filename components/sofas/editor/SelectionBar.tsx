import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Trash from 'lucide-react-native/icons/trash';

import AppText from '@/components/primitives/AppText';
import PillButton from '@/components/primitives/PillButton';
import { moveModule, removeModule } from '@/domain/sofas/designEdits';
import { sizes, spacing } from '@/theme/tokens';

import type { DesignEditor } from './useDesignEditor';

const MOVES = [
    { label: 'Move left', icon: ArrowLeft, step: -1 },
    { label: 'Move right', icon: ArrowRight, step: 1 },
] as const;

const SelectionBar = ({ editor: { design, selectedIndex, editDesign } }: { editor: DesignEditor }): ReactNode => {
    if (selectedIndex === null) {
        return (
            <View style={styles.bar}>
                <AppText variant="caption" color="textSecondary" isCentered>
                    Select a module to move it, remove it or add beside it.
                </AppText>
            </View>
        );
    }

    const designAfterRemoval = removeModule(design, selectedIndex);
    return (
        <View style={styles.bar}>
            {MOVES.map(({ step, ...buttonProps }) => {
                const move = moveModule(design, selectedIndex, step);
                return (
                    <PillButton
                        key={step}
                        {...buttonProps}
                        isDisabled={move === null}
                        onPress={() => move && editDesign(move.design, move.index)}
                    />
                );
            })}
            <PillButton
                label="Remove"
                icon={Trash}
                isDisabled={designAfterRemoval === null}
                onPress={() => designAfterRemoval && editDesign(designAfterRemoval)}
            />
        </View>
    );
};

export default SelectionBar;

const styles = StyleSheet.create({
    bar: {
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        justifyContent: 'center',
        columnGap: spacing.sm,
    },
});
