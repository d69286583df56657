import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/primitives/AppText';
import { useCurrentWorkspace } from '@/context/workspace';
import type { SofaDesign } from '@/domain/records/sofaConfig';
import { describeSeating, formatSofaSize } from '@/domain/sofas/describeSofa';

const SofaHeading = ({ design, caption }: { design: SofaDesign; caption?: string }): ReactNode => {
    const { unitSystem } = useCurrentWorkspace().profile;
    return (
        <View aria-live="polite">
            <AppText variant="title">{formatSofaSize(design, unitSystem)}</AppText>
            <AppText variant="caption" color="textSecondary">
                {describeSeating(design)}
            </AppText>
            {caption !== undefined && (
                <AppText variant="caption" color="textSecondary">
                    {caption}
                </AppText>
            )}
        </View>
    );
};

export default SofaHeading;
