import type { ReactNode } from 'react';

import { useCurrentWorkspace } from '@/context/workspace';
import { canChangeRecord } from '@/domain/permissions';
import { useSofaQuery } from '@/hooks/queries/useSofaQuery';

import SofaEditor from './editor/SofaEditor';
import SofaStateScreen from './SofaStateScreen';
import SofaViewer from './SofaViewer';

const SofaScreen = ({ sofaId }: { sofaId: string }): ReactNode => {
    const actor = useCurrentWorkspace();
    const result = useSofaQuery(sofaId);
    const sofa = result.data;

    if (!sofa) return <SofaStateScreen title="Sofa" result={result} />;
    return canChangeRecord(actor, sofa) ? (
        <SofaEditor projectId={sofa.projectId} sofa={sofa} />
    ) : (
        <SofaViewer sofa={sofa} />
    );
};

export default SofaScreen;
