import type { ReactNode } from 'react';

import { useRouter } from 'expo-router';
import Palette from 'lucide-react-native/icons/palette';
import Play from 'lucide-react-native/icons/play';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ActionButton from '@/components/primitives/ActionButton';
import MessageView from '@/components/primitives/MessageView';
import DetailScreen from '@/components/shell/DetailScreen';
import QueryStateView from '@/components/shell/QueryStateView';
import ScrollPage from '@/components/shell/ScrollPage';
import type { Moodboard } from '@/domain/records/moodboard';
import { useMoodboardQuery } from '@/hooks/queries/useMoodboardQuery';
import { useProjectQuery } from '@/hooks/queries/useProjectQuery';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import MoodboardSections from './MoodboardSections';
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

const MoodboardScreen = ({ moodboardId }: { moodboardId: string }): ReactNode => {
    const router = useRouter();
    const result = useMoodboardQuery(moodboardId);
    const moodboard = result.data;
    const project = useProjectQuery(moodboard?.projectId ?? null).data;

    const actions = moodboard && moodboard.slides.length > 0 && (
        <ActionButton label="Present" icon={Play} onPress={() => router.push(`/moodboards/${moodboardId}/present`)} />
    );
    return (
        <DetailScreen title={moodboard?.title ?? 'Moodboard'} subtitle={project?.name} actions={actions}>
            <QueryStateView result={result}>{(record) => <MoodboardPage moodboard={record} />}</QueryStateView>
        </DetailScreen>
    );
};

export default MoodboardScreen;
