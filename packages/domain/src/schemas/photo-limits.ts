/** What the server accepts, and keeps for one user. */
export const PHOTO_LIMITS = {
  bytes: 10 * 1024 ** 2,
  pixels: 25_000_000,
  bytesPerUser: 5 * 1024 ** 3,
} as const;

/** The longest side, in pixels, of each copy of a photo. Neither is ever enlarged. */
export const PHOTO_SIDE = { file: 2048, thumbnail: 480 } as const;

export type PhotoSize = keyof typeof PHOTO_SIDE;
export const PHOTO_SIZES = ['thumbnail', 'file'] as const satisfies PhotoSize[];
