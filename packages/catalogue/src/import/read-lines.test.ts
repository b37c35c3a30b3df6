import { Readable } from 'node:stream';
import { expect, test } from 'vitest';
import { readLines } from './read-lines.ts';

const linesOf = (chunks) => Array.fromAsync(readLines(Readable.from(chunks)));

test('lines are the same wherever the stream is cut', async () => {
  const bytes = Buffer.from('crème\r\nAqua,\u2028Parfum\n\nold Mac\rlast');
  for (let cut = 1; cut < bytes.length; cut++) {
    const lines = await linesOf([bytes.subarray(0, cut), bytes.subarray(cut)]);
    expect(lines).toEqual(['crème', 'Aqua,\u2028Parfum', '', 'old Mac', 'last']);
  }
});

test('a line with no end is refused', async () => {
  await expect(linesOf(Array(21).fill(Buffer.alloc(1e6, 'a')))).rejects.toThrow('not one product');
});
