import type { Consent } from '@/domain/records/consent';
import type { Backend } from '@/services/types';

import { fetchRecords } from '../live/firestoreRecords';
import { getCreditBalanceQuery } from './accountQueries';
import { getConsentsQuery } from './jobQueries';

export const fetchCreditBalance = async ({ firebase }: Backend, userId: string): Promise<number> =>
    (await fetchRecords(firebase.firestore, getCreditBalanceQuery(userId))).records[0]?.balance ?? 0;

export const fetchConsents = async ({ firebase }: Backend, userId: string): Promise<Consent[]> =>
    (await fetchRecords(firebase.firestore, getConsentsQuery(userId))).records;
