import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/domain/fitSize';

/** Returns a view's size, zero until it is measured, and the `onLayout` handler that measures it. */
export const useMeasuredSize = (): [Size, (event: LayoutChangeEvent) => void] => {
    const [size, setSize] = useState<Size>({ width: 0, height: 0 });
    const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
        // A browser reports zero for a screen that is covered by another one.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
    }, []);
    return [size, handleLayout];
};
