import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinearGradient } from 'expo-linear-gradient';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import StoredImageView from '@/components/media/StoredImageView';
import type { LiveRecord } from '@/hooks/live/types';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { colors, spacing } from '@/theme/tokens';

import BlankCover from './BlankCover';
import ProjectHeading from './ProjectHeading';
import ProjectToolbar from './ProjectToolbar';

type ProjectHeroProps = {
    project: LiveRecord<'projects'>;
    /** The hero is a column beside the tabs, and reaches the bottom of the window. */
    isBeside: boolean;
    isCollapsed: boolean;
    collapseProgress: DerivedValue<number>;
};

const ProjectHero = ({ project, isBeside, isCollapsed, collapseProgress }: ProjectHeroProps): ReactNode => {
    const { top, bottom, left } = useSafeAreaInsets();
    const { margin } = useWindowLayout();
    const fadeStyle = useAnimatedStyle(() => ({ opacity: 1 - collapseProgress.get() }));

    return (
        <View style={styles.hero}>
            <Animated.View aria-hidden={isCollapsed} style={[styles.cover, isCollapsed && styles.inert, fadeStyle]}>
                {project.cover ? (
                    <StoredImageView image={project.cover} variant="preview" style={StyleSheet.absoluteFill} />
                ) : (
                    <BlankCover />
                )}
                <LinearGradient colors={[colors.scrim, colors.pageClear]} style={{ height: top * 2 }} />
                <View style={styles.heading}>
                    <LinearGradient colors={[colors.pageClear, colors.scrim]} style={styles.fade} />
                    <LinearGradient
                        colors={[colors.scrim, colors.page]}
                        style={{
                            paddingLeft: left + margin,
                            paddingRight: margin,
                            paddingBottom: isBeside ? bottom + margin : spacing.sm,
                        }}
                    >
                        <ProjectHeading project={project} isStacked={isBeside} />
                    </LinearGradient>
                </View>
            </Animated.View>
            <View style={{ paddingTop: top, paddingLeft: left }}>
                <ProjectToolbar project={project} hasTitle={isCollapsed} />
            </View>
        </View>
    );
};

export default ProjectHero;

const styles = StyleSheet.create({
    hero: { flex: 1, overflow: 'hidden' },
    cover: { position: 'absolute', inset: 0 },
    inert: { pointerEvents: 'none' },
    heading: { position: 'absolute', left: 0, right: 0, bottom: 0 },
    fade: { height: spacing.xxl * 3 },
});
