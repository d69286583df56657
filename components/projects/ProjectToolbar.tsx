import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';

import KeepButton from '@/components/keptItems/KeepButton';
import AppText from '@/components/primitives/AppText';
import IconButton from '@/components/primitives/IconButton';
import { useOpenSheet } from '@/context/sheets';
import type { Project } from '@/domain/records/project';
import { useGoBack } from '@/hooks/useGoBack';
import ClientPdfSheet from '@/sheets/ClientPdfSheet';
import { useOpenMenu } from '@/sheets/MenuSheet';
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens';

import { useProjectMenuItems } from './useProjectMenuItems';

const ProjectToolbar = ({ project, hasTitle }: { project: Project; hasTitle: boolean }): ReactNode => {
    const goBack = useGoBack();
    const openSheet = useOpenSheet();
    const openMenu = useOpenMenu();
    const menuItems = useProjectMenuItems(project);
    const { id, name, cover } = project;
    const variant = hasTitle ? 'card' : 'overlay';

    return (
        <View style={styles.bar}>
            <IconButton label="Back" icon={ChevronLeft} variant={variant} onPress={goBack} />
            <AppText
                variant="headline"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.title}
            >
                {hasTitle && name}
            </AppText>
            <KeepButton item={{ collectionName: 'projects', id, name, cover }} variant={variant} />
            <IconButton
                label="Share project"
                icon={Share}
                variant={variant}
                onPress={() => openSheet((close) => <ClientPdfSheet project={project} onClose={close} />)}
            />
            {menuItems.length > 0 && (
                <IconButton
                    label="Project options"
                    icon={Ellipsis}
                    variant={variant}
                    onPress={() => openMenu({ title: name, items: menuItems })}
                />
            )}
        </View>
    );
};

export default ProjectToolbar;

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
    },
    title: { flex: 1, marginLeft: spacing.xs },
});
