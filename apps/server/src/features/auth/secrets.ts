import { hash, randomBytes } from 'node:crypto';

export const randomToken = () => randomBytes(32).toString('base64url');

/** For random tokens and ids, which are too long to guess and so need no slow hash. */
export const digest = (value: string) => hash('sha256', value, 'base64url');
