import type { PlanPalette } from '@/domain/scans/plan/planShapes';

import { colors } from './tokens';

export const planColors: PlanPalette = {
    floor: '#1A2030',
    wall: '#F0F0F0',
    selectedWall: colors.focus,
    door: '#F89915',
    window: colors.link,
    opening: '#5C6478',
    dimension: colors.textSecondary,
    dimensionText: colors.text,
    selectedDimension: colors.link,
    roomName: colors.text,
    roomArea: colors.textSecondary,
};

export const modelColors = {
    background: colors.page,
    snapshotBackground: '#FFFFFF',
    light: '#FFFFFF',
    floor: '#B9A98C',
    wall: '#ECE9E2',
    wallTop: colors.accent,
    selectedWall: colors.focus,
    glass: '#3F6BC4',
    furniture: '#B4CDF5',
    furnitureEdge: '#6C8CC4',
} as const;
