import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import MoodboardScreen from '@/components/moodboards/MoodboardScreen';

const MoodboardRoute = (): ReactNode => {
    const { moodboardId } = useLocalSearchParams<{ moodboardId: string }>();
    return <MoodboardScreen moodboardId={moodboardId} />;
};

export default MoodboardRoute;
