import { memo, type ReactNode } from 'react';

import Svg, { Polygon, Polyline, Text } from 'react-native-svg';

import type { Size } from '@/domain/fitSize';
import type { Point } from '@/domain/geometry/vectors';
import { formatSvgPoints, formatViewBox, getTextTransform, type PlanShape } from '@/domain/scans/plan/planShapes';
import { planColors } from '@/theme/scanColors';
import { SVG_FONT_FAMILY, SVG_FONT_WEIGHTS } from '@/theme/svgFont';

type PlanSvgProps = {
    shapes: PlanShape[];
    size: Size;
    /** The point, in the shapes' coordinates, that appears in the middle. */
    center: Point;
    /** SVG elements drawn over the plan, in the shapes' coordinates. */
    children?: ReactNode;
};

const ShapeList = memo(function ShapeList({ shapes }: { shapes: PlanShape[] }): ReactNode {
    return shapes.map((shape, index) => {
        const color = planColors[shape.role];
        switch (shape.kind) {
            case 'polygon':
                return <Polygon key={index} points={formatSvgPoints(shape.points)} fill={color} />;
            case 'line': {
                const points = formatSvgPoints([shape.start, shape.end]);
                return <Polyline key={index} points={points} stroke={color} strokeWidth={shape.width} />;
            }
            case 'text':
                return (
                    <Text
                        key={index}
                        transform={getTextTransform(shape)}
                        textAnchor="middle"
                        fontFamily={SVG_FONT_FAMILY}
                        fontSize={shape.fontSize}
                        fontWeight={shape.role === 'roomArea' ? SVG_FONT_WEIGHTS.regular : SVG_FONT_WEIGHTS.strong}
                        fill={color}
                    >
                        {shape.text}
                    </Text>
                );
        }
    });
});

const PlanSvg = ({ shapes, size, center, children }: PlanSvgProps): ReactNode => (
    <Svg width={size.width} height={size.height} viewBox={formatViewBox(center, size)}>
        <ShapeList shapes={shapes} />
        {children}
    </Svg>
);

export default PlanSvg;
