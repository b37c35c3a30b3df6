/** Builds a value on first use, so that the app starts without paying for it. */
export function lazy<T>(build: () => T): () => T {
  let built: T | undefined;
  return () => (built ??= build());
}
