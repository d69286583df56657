import type { ReactNode } from 'react';

import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';

import type { Scan } from '@/domain/records/scan';

import ScanCard from './ScanCard';

const SyncedScanCard = ({ scan }: { scan: Scan }): ReactNode => {
    const router = useRouter();
    return (
        <ScanCard
            name={scan.name}
            roomData={scan.roomData}
            capturedAt={scan.capturedAt}
            badge={{ label: 'Synced', tone: 'success', icon: Check }}
            onPress={() => router.push(`/scans/${scan.id}`)}
        />
    );
};

export default SyncedScanCard;
