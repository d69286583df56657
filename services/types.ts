import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

import type { DeviceClass } from '@/domain/permissions';

import type { Billing } from './billing/types';
import type { PlatformSignIn } from './signIn/types';

export type FirebaseServices = { auth: Auth; firestore: Firestore; functions: Functions };

/** A file that this device can read. `uri` is valid only for this run of the app, so it is never stored. */
export type LocalFile = { uri: string; contentType: string; byteSize: number };

export type TransferOptions = { onProgress?: (fraction: number) => void; signal?: AbortSignal };

export type MediaStore = {
    /** `key` is under the signed-in user's upload prefix. */
    put(key: string, file: LocalFile, options?: TransferOptions): Promise<void>;
    getUrl(key: string): Promise<string>;
    delete(key: string): Promise<void>;
};

/** Private, persistent files. Every path is relative. */
export type DeviceStorage = {
    readText(path: string): Promise<string | null>;
    /** Replaces the file atomically. */
    writeText(path: string, text: string): Promise<void>;
    getFile(path: string): Promise<LocalFile | null>;
    /** Copies a local file or downloads a URL. The file appears at `path` only when it is complete. */
    saveFile(path: string, sourceUri: string): Promise<void>;
    /** Names of the files and directories directly under `path`; empty when it does not exist. */
    listDirectory(path: string): Promise<string[]>;
    /** Removes a file, or a directory with its contents. Succeeds when it does not exist. */
    remove(path: string): Promise<void>;
};

/** An evictable cache by storage key, so that an image seen once shows offline and needs no new URL. */
export type ImageCache = {
    getUri(storageKey: string, getRemoteUrl: () => Promise<string>): Promise<string>;
    clear(): Promise<void>;
};

export type Connectivity = {
    /** Calls `listener` with the current state and on every change. Returns the unsubscribe function. */
    subscribe(listener: (isConnected: boolean) => void): () => void;
};

export type PageSize = { widthPt: number; heightPt: number };

/** Hands content to the user: the system share sheet on a device, a download or the print dialog in a browser. */
export type FileExporter = {
    shareFile(file: { fileName: string; contentType: string; uri: string }): Promise<void>;
    shareText(file: { fileName: string; contentType: string; text: string }): Promise<void>;
    sharePdf(file: { fileName: string; html: string; pageSize: PageSize }): Promise<void>;
    shareMessage(message: string): Promise<void>;
    /** Inlines a local or remote file, since printing on iOS cannot load files. */
    readDataUri(file: { uri: string; contentType: string }): Promise<string>;
    /** Removes the copies that exports left on the device. */
    clear(): Promise<void>;
};

export type PickedPhoto = {
    fileName: string;
    /** Resolves to a JPEG or PNG to upload, or rejects with the cause. Decoding takes memory, so call one at a time. */
    prepare(): Promise<LocalFile>;
};

export type PhotoImporter = {
    /** Opens the system picker. Resolves to an empty list when the user cancels. */
    pickPhotos(): Promise<PickedPhoto[]>;
};

export type RoomScanner = {
    /** True when the device has a depth sensor and a system that can capture with it. */
    isSupported(): boolean;
    /** Prompts the first time. After a denial it resolves to false until access is allowed in the system's settings. */
    requestCameraAccess(): Promise<boolean>;
    openSettings(): Promise<void>;
    /**
     * Runs the live capture and writes the files named in `domain/pendingScans/files.ts` into `outputDirectory`, a
     * `DeviceStorage` path. A canceled capture writes nothing. Finished rooms stay on disk when it rejects.
     */
    captureRooms(outputDirectory: string): Promise<void>;
};

/** The ways of leaving a screen that a browser has and the router cannot stop. */
export type PageExit = {
    /** Until the returned function is called, Back calls `onBack` instead, and closing or reloading the tab asks first. */
    intercept: (onBack: () => void) => () => void;
};

export type Services = {
    /** Null on the web. */
    billing: Billing | null;
    connectivity: Connectivity;
    deviceClass: DeviceClass;
    deviceStorage: DeviceStorage;
    fileExporter: FileExporter;
    firebase: FirebaseServices;
    imageCache: ImageCache;
    mediaStore: MediaStore;
    /** Null outside a browser. */
    pageExit: PageExit | null;
    photoImporter: PhotoImporter;
    platformSignIn: PlatformSignIn;
    /** Null on the web. */
    roomScanner: RoomScanner | null;
};

/** What an `api/` function needs to reach the server. */
export type Backend = Pick<Services, 'firebase' | 'deviceClass'>;
