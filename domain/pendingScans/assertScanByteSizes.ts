import { DomainError } from '../errors/DomainError';
import { MAX_CAPTURE_BYTES } from '../scans/limits';
import { MAX_MODEL_BYTES } from './limits';

type ScanByteSizes = { captureByteSize: number; modelByteSize: number };

/** The device checks before it uploads, and the server checks again. */
export const assertScanByteSizes = ({ captureByteSize, modelByteSize }: ScanByteSizes): void => {
    if (captureByteSize > MAX_CAPTURE_BYTES) {
        throw new DomainError('capture_too_large', `captureByteSize ${captureByteSize} exceeds ${MAX_CAPTURE_BYTES}`);
    }
    if (modelByteSize > MAX_MODEL_BYTES) {
        throw new DomainError('model_too_large', `modelByteSize ${modelByteSize} exceeds ${MAX_MODEL_BYTES}`);
    }
};
