import type { PropsWithChildren, ReactNode } from 'react';

import FileX from 'lucide-react-native/icons/file-x';

import ActionButton from '@/components/primitives/ActionButton';
import MessageView from '@/components/primitives/MessageView';
import { getErrorMessage } from '@/domain/errors/DomainError';
import { EMPTY_DRAFT } from '@/domain/studio/draft';
import { useSaveDraft } from '@/hooks/mutations/useSaveDraft';
import { useDraftQuery } from '@/hooks/queries/useDraftQuery';

import StudioSkeleton from './StudioSkeleton';

/** Renders its children once the asset's draft is loaded. An unreadable draft is replaced only on request. */
const DraftGate = ({ assetId, children }: PropsWithChildren<{ assetId: string }>): ReactNode => {
    const { data, error } = useDraftQuery(assetId);
    const saveDraft = useSaveDraft();

    if (data !== undefined) return children;
    if (error === null) return <StudioSkeleton />;

    const replaceButton = (
        <ActionButton label="Start a new draft" onPress={() => saveDraft.mutate({ assetId, draft: EMPTY_DRAFT })} />
    );
    return <MessageView icon={FileX} title="Draft didn't open" text={getErrorMessage(error)} action={replaceButton} />;
};

export default DraftGate;
