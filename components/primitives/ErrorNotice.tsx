import type { ReactNode } from 'react';

import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { getErrorMessage } from '@/domain/errors/DomainError';

import InlineNotice from './InlineNotice';

/** Shows a failed submission inside its form. Renders nothing while `error` is null. */
const ErrorNotice = ({ error }: { error: Error | null }): ReactNode =>
    error && <InlineNotice tone="danger" icon={CircleAlert} text={getErrorMessage(error)} />;

export default ErrorNotice;
