import type { Refusal } from './command.ts';

export const duplicate = (message: string): Refusal => ({ code: 'duplicate', message });
export const invalid = (message: string): Refusal => ({ code: 'invalid', message });

export const gone = (what: string): Refusal => ({
  code: 'not_found',
  message: `That ${what} is no longer there. It may have been removed on another device.`,
});

export const tooMany = (limit: number, what: string): Refusal => ({
  code: 'limit',
  message: `You can keep up to ${limit.toLocaleString('en-GB')} ${what}. Remove one to add another.`,
});
