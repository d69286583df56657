import { unzipSync } from 'fflate';

import { DomainError } from '@/domain/errors/DomainError';

/** Reads only the archive's directory, so no entry is ever inflated. */
const listEntryNames = (bytes: Buffer): string[] => {
    const names: string[] = [];
    try {
        unzipSync(bytes, {
            filter: ({ name }) => {
                names.push(name);
                return false;
            },
        });
    } catch (error) {
        throw new DomainError('model_invalid', `model is not a ZIP archive: ${String(error)}`);
    }
    return names;
};

/** A USDZ is a ZIP archive whose first entry is a USD layer. */
export const assertUsdz = (bytes: Buffer): void => {
    const [firstName = ''] = listEntryNames(bytes);
    if (!/\.usd[ac]?$/.test(firstName)) {
        throw new DomainError('model_invalid', `first entry "${firstName}" of the model is not a USD layer`);
    }
};
