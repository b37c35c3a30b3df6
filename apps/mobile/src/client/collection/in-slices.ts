const SLICE_MS = 8;

/** Like `map`, but it lets the screen draw and take taps every few milliseconds. */
export async function mapInSlices<Item, Result>(items: readonly Item[], work: (item: Item) => Result) {
  const results: Result[] = [];
  let sliceStart = performance.now();
  for (const item of items) {
    results.push(work(item));
    if (performance.now() - sliceStart < SLICE_MS) continue;
    await new Promise((resolve) => setTimeout(resolve));
    sliceStart = performance.now();
  }
  return results;
}
