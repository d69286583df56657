import type { ComponentProps, ReactNode } from 'react';

import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import ActionButton from '@/components/primitives/ActionButton';
import { useIsOffline } from '@/context/connection';
import { ERROR_MESSAGES } from '@/domain/errors/errorMessages';
import { formatCount, joinDetails } from '@/util/text';

type GenerateButtonProps = Pick<ComponentProps<typeof ActionButton>, 'isBusy' | 'isDisabled' | 'onPress' | 'style'> & {
    creditsCost: number;
};

/** Shows `creditsCost`. Offline, it is disabled and shows the reason instead. */
const GenerateButton = ({ creditsCost, isDisabled, ...buttonProps }: GenerateButtonProps): ReactNode => {
    const isOffline = useIsOffline();
    return (
        <ActionButton
            {...buttonProps}
            label={isOffline ? ERROR_MESSAGES.offline : joinDetails('Generate', formatCount(creditsCost, 'credit'))}
            icon={isOffline ? WifiOff : Sparkles}
            isLarge
            isDisabled={isOffline || isDisabled}
        />
    );
};

export default GenerateButton;
