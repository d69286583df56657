import type { ReactNode } from 'react';

import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { getErrorMessage } from '@/domain/errors/DomainError';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import InlineNotice from './InlineNotice';

/** Shows a failed submission inside its form. Renders nothing while `error` is null. */
const ErrorNotice = ({ error }: { error: Error | null }): ReactNode => {
    const text = error && getErrorMessage(error);
    useAnnouncement(text);
    return text !== null && <InlineNotice tone="danger" icon={CircleAlert} text={text} />;
};

export default ErrorNotice;
