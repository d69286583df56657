import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import SavedLooksScreen from '@/components/account/SavedLooksScreen';
import { idSchema } from '@/domain/records/fields';

const SavedLooksRoute = (): ReactNode => (
    <SavedLooksScreen projectId={idSchema.safeParse(useLocalSearchParams().projectId).data ?? null} />
);

export default SavedLooksRoute;
