export const UPLOAD_URL_LIFETIME_SECONDS = 15 * 60;
export const DOWNLOAD_URL_LIFETIME_SECONDS = 60 * 60;

export type ObjectSummary = { key: string; byteSize: number; modifiedAt: number };

export type ObjectStore = {
    /** The URL accepts one PUT with exactly this content type and length. */
    signUploadUrl(upload: { key: string; contentType: string; byteSize: number }): Promise<string>;
    signDownloadUrl(key: string): Promise<string>;
    /** Resolves to null when the object does not exist. */
    getByteSize(key: string): Promise<number | null>;
    /** Rejects when the object does not exist. */
    read(key: string): Promise<Buffer>;
    write(key: string, bytes: Buffer, contentType: string): Promise<void>;
    /** Succeeds when the object does not exist. */
    delete(key: string): Promise<void>;
    /** `prefix` ends with a slash. */
    list(prefix: string): Promise<ObjectSummary[]>;
};
