import type { ReactNode } from 'react';

import { Redirect } from 'expo-router';

import StudioHomeScreen from '@/components/studio/home/StudioHomeScreen';
import { usePermission } from '@/hooks/usePermission';

const StudioTabRoute = (): ReactNode => (usePermission('editContent') ? <StudioHomeScreen /> : <Redirect href="/" />);

export default StudioTabRoute;
