import { createHash, randomInt } from 'node:crypto';

import { CODE_ALPHABET, CODE_LENGTH } from '@/domain/teams/invitationCode';

export const generateInvitationCode = (): string =>
    Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

export const hashInvitationCode = (code: string): string => createHash('sha256').update(code).digest('hex');
