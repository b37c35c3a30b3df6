/** A fault in the source, with a message for whoever supplied it. */
export class ImportError extends Error {
  override name = 'ImportError';
}
