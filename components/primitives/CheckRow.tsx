import type { ReactNode } from 'react';

import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { colors, sizes } from '@/theme/tokens';

import ListRow from './ListRow';
import PressableSurface from './PressableSurface';

type CheckRowProps = {
    label: string;
    description?: string;
    leading?: ReactNode;
    isChecked: boolean;
    isDisabled?: boolean;
    onToggle: () => void;
};

const CheckRow = ({ isChecked, isDisabled, onToggle, ...rowProps }: CheckRowProps): ReactNode => {
    const Icon = isChecked ? CircleCheck : Circle;
    return (
        <PressableSurface
            label={rowProps.label}
            accessibilityHint={rowProps.description}
            role="checkbox"
            aria-checked={isChecked}
            isDisabled={isDisabled}
            onPress={() => onToggle()}
        >
            <ListRow
                {...rowProps}
                trailing={<Icon size={sizes.iconLarge} color={isChecked ? colors.link : colors.textSecondary} />}
            />
        </PressableSurface>
    );
};

export default CheckRow;
