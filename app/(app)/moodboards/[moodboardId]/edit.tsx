import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import MoodboardEditorScreen from '@/components/moodboards/editor/MoodboardEditorScreen';

const MoodboardEditorRoute = (): ReactNode => (
    <MoodboardEditorScreen moodboardId={useLocalSearchParams<{ moodboardId: string }>().moodboardId} />
);

export default MoodboardEditorRoute;
