import { type } from 'arktype';

export const Health = type({
  status: "'ok'",
  catalogue: {
    products: 'number.integer',
    sample: 'boolean',
    /** Names the pack that `GET /catalogue/pack` serves. */
    version: 'string',
    builtAt: 'string',
  },
  /** Whether the server can send sign-in links. */
  emailSignIn: 'boolean',
});
export type Health = typeof Health.infer;
