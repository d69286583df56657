import type { ComponentType, PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { MoodboardItem } from '@/domain/records/moodboard';

export type ItemFrameProps = PropsWithChildren<{ item: MoodboardItem; style?: StyleProp<ViewStyle> }>;

/** Wraps each item of a board and gives it its behavior: opening in the read-only board, selecting in the editor. */
export type ItemFrameComponent = ComponentType<ItemFrameProps>;
