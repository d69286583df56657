import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { DomainError, getErrorMessage } from '@/domain/errors/DomainError';
import { parseCapture } from '@/domain/scans/parseCapture';

const describeError = (error: unknown): string =>
    error instanceof DomainError ? `${getErrorMessage(error)}\n${error.message}` : String(error);

const inspectScan = (path: string): void => {
    try {
        // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
        const text = readFileSync(resolve(process.env.INIT_CWD ?? '.', path), 'utf8');
        console.log(JSON.stringify(parseCapture(text), null, 2));
    } catch (error) {
        console.error(`${path}: ${describeError(error)}`);
        process.exitCode = 1;
    }
};

const [path, ...extraArguments] = process.argv.slice(2);
if (path === undefined || extraArguments.length > 0) {
    console.error('Usage: npm run --silent inspect-scan -- FILE');
    process.exitCode = 2;
} else {
    inspectScan(path);
}
