import type { ReactNode } from 'react';

import { useProjectQuery } from '@/hooks/queries/useProjectQuery';

import SofaEditor from './editor/SofaEditor';
import SofaStateScreen from './SofaStateScreen';

const NewSofaScreen = ({ projectId }: { projectId: string }): ReactNode => {
    const result = useProjectQuery(projectId);
    return result.data ? (
        <SofaEditor projectId={projectId} sofa={null} />
    ) : (
        <SofaStateScreen title="Sofa configurator" result={result} />
    );
};

export default NewSofaScreen;
