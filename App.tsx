import type { ReactNode } from 'react';

import { ExpoRoot } from 'expo-router';

import AppProviders from '@/components/shell/AppProviders';
import type { Services } from '@/services/types';

const routeContext = require.context('./app');

const App = ({ services }: { services: Services }): ReactNode => (
    <AppProviders services={services}>
        <ExpoRoot context={routeContext} />
    </AppProviders>
);

export default App;
