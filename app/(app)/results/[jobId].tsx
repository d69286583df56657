import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import ResultScreen from '@/components/studio/result/ResultScreen';

const ResultRoute = (): ReactNode => <ResultScreen jobId={useLocalSearchParams<{ jobId: string }>().jobId} />;

export default ResultRoute;
