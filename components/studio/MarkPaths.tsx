import { memo, type ReactNode } from 'react';

import { Path } from 'react-native-svg';

import type { Mark } from '@/domain/marks/mark';
import { getMarkShapes } from '@/domain/marks/markShapes';

export const ROUND_STROKE = { strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

type MarkPathsProps = { mark: Mark; paint: string; /** Widens the stroke, for an outline. */ widthFactor?: number };

const MarkPaths = ({ mark, paint, widthFactor = 1 }: MarkPathsProps): ReactNode =>
    getMarkShapes(mark).map(({ path, strokeWidth, isFilled }, index) => (
        <Path
            key={index}
            {...ROUND_STROKE}
            d={path}
            stroke={paint}
            strokeWidth={strokeWidth * widthFactor}
            fill={isFilled ? paint : 'none'}
        />
    ));

export default memo(MarkPaths);
