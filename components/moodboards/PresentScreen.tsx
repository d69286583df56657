import type { ReactNode } from 'react';

import Presentation from 'lucide-react-native/icons/presentation';

import MessageView from '@/components/primitives/MessageView';
import DetailScreen from '@/components/shell/DetailScreen';
import QueryStateView from '@/components/shell/QueryStateView';
import { useMoodboardQuery } from '@/hooks/queries/useMoodboardQuery';
import { useGoBack } from '@/hooks/useGoBack';

import Slideshow from './Slideshow';

const PresentScreen = ({ moodboardId, initialIndex }: { moodboardId: string; initialIndex: number }): ReactNode => {
    const result = useMoodboardQuery(moodboardId);
    const goBack = useGoBack(`/moodboards/${moodboardId}`);
    const moodboard = result.data;

    if (moodboard && moodboard.slides.length > 0) {
        const { items, slides } = moodboard;
        return <Slideshow items={items} slides={slides} initialIndex={initialIndex} onClose={goBack} />;
    }
    return (
        <DetailScreen title={moodboard?.title ?? 'Presentation'}>
            <QueryStateView result={result}>
                {() => (
                    <MessageView icon={Presentation} title="No slides yet" text="Slides made on the web appear here." />
                )}
            </QueryStateView>
        </DetailScreen>
    );
};

export default PresentScreen;
