import { useServices } from '@/context/services';
import type { RoomScanner } from '@/services/types';

/** The scanner, or null on a device without a depth sensor and on the web. */
export const useRoomScanner = (): RoomScanner | null => {
    const { roomScanner } = useServices();
    return roomScanner?.isSupported() ? roomScanner : null;
};
