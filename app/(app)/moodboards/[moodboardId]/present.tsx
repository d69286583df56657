import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import PresentScreen from '@/components/moodboards/PresentScreen';

const PresentRoute = (): ReactNode => {
    const { moodboardId, slide } = useLocalSearchParams<{ moodboardId: string; slide?: string }>();
    const slideNumber = Number.parseInt(slide ?? '', 10) || 1;
    return <PresentScreen moodboardId={moodboardId} initialIndex={slideNumber - 1} />;
};

export default PresentRoute;
