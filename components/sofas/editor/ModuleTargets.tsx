import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import PressableSurface from '@/components/primitives/PressableSurface';
import { layOutSofa } from '@/domain/sofas/layOutSofa';
import { SOFA_LINES } from '@/domain/sofas/lines';
import { colors, spacing } from '@/theme/tokens';

import type { DesignEditor } from './useDesignEditor';

/** One button over each module of the drawing. `scale` is in points per centimeter. */
const ModuleTargets = ({ editor, scale }: { editor: DesignEditor; scale: number }): ReactNode => {
    const { design, selectedIndex, selectModule } = editor;
    return layOutSofa(design).pieces.map(({ moduleIndex, part, bounds }) => {
        if (moduleIndex === null) return null;
        const isSelected = moduleIndex === selectedIndex;
        const frame = {
            left: bounds.minX * scale,
            top: bounds.minY * scale,
            width: (bounds.maxX - bounds.minX) * scale,
            height: (bounds.maxY - bounds.minY) * scale,
            borderRadius: SOFA_LINES[design.line].cornerRadiusCm * scale,
        };
        return (
            <PressableSurface
                key={moduleIndex}
                label={`Module ${moduleIndex + 1}, ${part.name}`}
                aria-selected={isSelected}
                onPress={() => selectModule(isSelected ? null : moduleIndex)}
                style={[styles.target, frame, isSelected && styles.selected]}
            />
        );
    });
};

export default ModuleTargets;

const styles = StyleSheet.create({
    target: { position: 'absolute' },
    selected: { borderWidth: spacing.xs, borderColor: colors.focus },
});
