import { text } from '@skinscan/domain/schemas/text';
import { type } from 'arktype';

/** Any text is allowed, so that an id of the wrong shape is a plain 404. */
export const IdParams = type({ id: text(200) });
