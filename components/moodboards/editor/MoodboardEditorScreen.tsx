import type { ReactNode } from 'react';

import DetailScreen from '@/components/shell/DetailScreen';
import QueryStateView from '@/components/shell/QueryStateView';
import { useCurrentWorkspace } from '@/context/workspace';
import { canChangeRecord } from '@/domain/permissions';
import type { LiveRecord } from '@/hooks/live/types';
import { useMoodboardEditorStore } from '@/hooks/queries/useMoodboardEditorStore';
import { useMoodboardQuery } from '@/hooks/queries/useMoodboardQuery';

import MoodboardScreen from '../MoodboardScreen';
import MoodboardEditor from './MoodboardEditor';

const EditorLoader = ({ moodboard }: { moodboard: LiveRecord<'moodboards'> }): ReactNode => {
    const result = useMoodboardEditorStore(moodboard);
    if (result.data) return <MoodboardEditor moodboard={moodboard} store={result.data} />;
    return (
        <DetailScreen title={moodboard.title}>
            <QueryStateView result={result} />
        </DetailScreen>
    );
};

/** The editor for the board's owner on the web. Anyone else, and any other device, gets the read-only board. */
const MoodboardEditorScreen = ({ moodboardId }: { moodboardId: string }): ReactNode => {
    const actor = useCurrentWorkspace();
    const moodboard = useMoodboardQuery(moodboardId).data;
    if (moodboard && canChangeRecord(actor, moodboard, 'editMoodboards')) return <EditorLoader moodboard={moodboard} />;
    return <MoodboardScreen moodboardId={moodboardId} />;
};

export default MoodboardEditorScreen;
