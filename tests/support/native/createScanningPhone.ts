import { createFakeRoomScanner } from '@/dev/services/createFakeRoomScanner';

import { createTestDevice } from './createTestDevice';

export const createScanningPhone = async (user, scannerOptions = {}) => {
    const phone = await createTestDevice({ deviceClass: 'phone', user });
    return { ...phone, roomScanner: createFakeRoomScanner(phone.deviceStorage, scannerOptions) };
};
