import type { ReactNode } from 'react';

import { useRouter } from 'expo-router';
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import KeepButton from '@/components/keptItems/KeepButton';
import ActionButton from '@/components/primitives/ActionButton';
import MessageView from '@/components/primitives/MessageView';
import DetailScreen from '@/components/shell/DetailScreen';
import DetailSkeleton from '@/components/shell/DetailSkeleton';
import QueryStateView from '@/components/shell/QueryStateView';
import ScrollPage from '@/components/shell/ScrollPage';
import { useCurrentWorkspace } from '@/context/workspace';
import { summarizeMoodboard } from '@/domain/keptItems';
import { canChangeRecord, hasPermission } from '@/domain/permissions';
import type { Moodboard } from '@/domain/records/moodboard';
import type { LiveRecord } from '@/hooks/live/types';
import { useMoodboardEditorStore } from '@/hooks/queries/useMoodboardEditorStore';
import { useMoodboardQuery } from '@/hooks/queries/useMoodboardQuery';
import { useProjectQuery } from '@/hooks/queries/useProjectQuery';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import SaveProblemNotice from './editor/SaveProblemNotice';
import MoodboardMenuButton from './MoodboardMenuButton';
import MoodboardSections, { COLLAGE_WIDTH_FRACTION } from './MoodboardSections';
import OpenItemFrame from './OpenItemFrame';
import PresentationSection from './PresentationSection';

const MAX_BOARD_WIDTH = 1280;

const MoodboardPage = ({ moodboard }: { moodboard: Moodboard }): ReactNode => {
    const { width, margin } = useWindowLayout();
    const { left, right } = useSafeAreaInsets();
    const boardWidth = Math.min(MAX_BOARD_WIDTH, width - left - right - 2 * margin);

    if (moodboard.items.length === 0 && moodboard.slides.length === 0) {
        const text = 'Images, materials, colors and products added on the web appear here.';
        return <MessageView icon={Palette} title="Nothing on this board yet" text={text} />;
    }
    return (
        <ScrollPage isFullWidth>
            <MoodboardSections items={moodboard.items} width={boardWidth} ItemFrame={OpenItemFrame}>
                <PresentationSection moodboard={moodboard} />
            </MoodboardSections>
        </ScrollPage>
    );
};

/** Opening the store also sends a draft that the owner left on this device. */
const OwnerNotice = ({ moodboard }: { moodboard: LiveRecord<'moodboards'> }): ReactNode => {
    const store = useMoodboardEditorStore(moodboard).data;
    return store && <SaveProblemNotice store={store} />;
};

const MoodboardScreen = ({ moodboardId }: { moodboardId: string }): ReactNode => {
    const router = useRouter();
    const actor = useCurrentWorkspace();
    const { isWide } = useWindowLayout();
    const result = useMoodboardQuery(moodboardId);
    const moodboard = result.data;
    const project = useProjectQuery(moodboard?.projectId ?? null).data;
    const canEdit = !!moodboard && canChangeRecord(actor, moodboard, 'editMoodboards');
    const path = `/moodboards/${moodboardId}` as const;

    const actions = moodboard && (
        <>
            <KeepButton item={summarizeMoodboard(moodboard)} />
            {hasPermission(actor, 'editMoodboards') && <MoodboardMenuButton moodboard={moodboard} />}
            {canEdit && (
                <ActionButton
                    label="Edit"
                    variant="secondary"
                    icon={Pencil}
                    onPress={() => router.push(`${path}/edit`)}
                />
            )}
            {moodboard.slides.length > 0 && (
                <ActionButton
                    label="Present"
                    icon={isWide ? Play : undefined}
                    onPress={() => router.push(`${path}/present`)}
                />
            )}
        </>
    );
    return (
        <DetailScreen title={moodboard?.title ?? 'Moodboard'} subtitle={project?.name} actions={actions}>
            {canEdit && <OwnerNotice moodboard={moodboard} />}
            <QueryStateView result={result} skeleton={<DetailSkeleton pictureWidthFraction={COLLAGE_WIDTH_FRACTION} />}>
                {(record) => <MoodboardPage moodboard={record} />}
            </QueryStateView>
        </DetailScreen>
    );
};

export default MoodboardScreen;
