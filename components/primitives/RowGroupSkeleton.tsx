import type { ReactNode } from 'react';

import { sizes } from '@/theme/tokens';

import SkeletonBlock from './SkeletonBlock';

const RowGroupSkeleton = ({ rowCount }: { rowCount: number }): ReactNode => (
    <SkeletonBlock style={{ height: rowCount * sizes.row }} />
);

export default RowGroupSkeleton;
