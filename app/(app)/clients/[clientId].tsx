import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import ClientScreen from '@/components/clients/ClientScreen';

const ClientRoute = (): ReactNode => <ClientScreen clientId={useLocalSearchParams<{ clientId: string }>().clientId} />;

export default ClientRoute;
