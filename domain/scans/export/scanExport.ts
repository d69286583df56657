import type { UnitSystem } from '../../records/user';
import type { RoomData } from '../roomData';

/** What every export format is made from. */
export type ScanExport = {
    name: string;
    /** One line under the name, such as the project and the date. */
    subtitle: string;
    roomData: RoomData;
    unitSystem: UnitSystem;
};
