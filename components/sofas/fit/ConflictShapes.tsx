import type { ReactNode } from 'react';

import { G, Polygon, Polyline } from 'react-native-svg';

import { scalePoint, type Point } from '@/domain/geometry/vectors';
import { getWallWidth } from '@/domain/scans/plan/drawStructure';
import { formatSvgPoints } from '@/domain/scans/plan/planShapes';
import type { SofaFit } from '@/domain/sofas/fit/assessFit';
import { colors } from '@/theme/tokens';

/** SVG elements that mark crossed walls and blocked doors. `scale` is in points per meter. */
const ConflictShapes = ({ fit, scale }: { fit: SofaFit; scale: number }): ReactNode => {
    const formatPoints = (points: Point[]): string => formatSvgPoints(points.map((point) => scalePoint(point, scale)));
    return (
        <G stroke={colors.dangerFill}>
            {fit.blockedDoorZones.map(({ corners }, index) => (
                <Polygon
                    key={index}
                    points={formatPoints(corners)}
                    fill={colors.dangerFill}
                    fillOpacity={0.3}
                    strokeWidth={2}
                    strokeDasharray="6 4"
                />
            ))}
            {fit.crossedWalls.map(({ start, end }, index) => (
                <Polyline
                    key={index}
                    points={formatPoints([start, end])}
                    strokeWidth={getWallWidth(scale)}
                    strokeLinecap="square"
                />
            ))}
        </G>
    );
};

export default ConflictShapes;
