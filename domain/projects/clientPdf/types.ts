import type { Scan } from '../../records/scan';
import type { StoredImage } from '../../records/storedImage';
import type { UnitSystem } from '../../records/user';
import type { Version } from '../../records/version';

/** Each pair inlines two images of about half a megabyte, and a device prints the whole document from memory. */
export const MAX_CLIENT_PDF_VERSIONS = 12;
export const MAX_CLIENT_PDF_SCANS = 12;

export type ClientPdfContent = {
    studioName: string;
    projectName: string;
    clientName: string | null;
    dateText: string;
    cover: StoredImage | null;
    versions: Version[];
    scans: Scan[];
    unitSystem: UnitSystem;
};

/** Data URIs by preview key. */
export type ImageUris = ReadonlyMap<string, string>;
