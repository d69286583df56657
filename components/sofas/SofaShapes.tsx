import { memo, type ReactNode } from 'react';

import { G, Rect } from 'react-native-svg';

import type { SofaDesign } from '@/domain/records/sofaConfig';
import { drawSofa, OUTLINE_WIDTH_CM } from '@/domain/sofas/drawing/drawSofa';

/** SVG elements. `transform` converts the layout's centimeters to the coordinates of the enclosing `Svg`. */
const SofaShapes = ({ design, transform }: { design: SofaDesign; transform: string }): ReactNode => (
    <G transform={transform} strokeWidth={OUTLINE_WIDTH_CM}>
        {drawSofa(design).map((piece, pieceIndex) => (
            <G key={pieceIndex} transform={piece.transform}>
                {piece.rects.map((rect, rectIndex) => (
                    <Rect key={rectIndex} {...rect} />
                ))}
            </G>
        ))}
    </G>
);

export default memo(SofaShapes);
