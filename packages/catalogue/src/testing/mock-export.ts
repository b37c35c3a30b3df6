import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';

/** An export in Open Beauty Facts' layout, of made-up creams. */
export function exportOf(products, word = 'Mock') {
  const rows = Array.from(
    { length: products },
    (_, i) => `${4000000000000 + i}\t${word} cream ${i}\tAcme\tAqua, Glycerin\t\n`,
  );
  return `code\tproduct_name\tbrands\tingredients_text\timage_url\n${rows.join('')}`;
}

/** A download site on loopback. Set `answer` to change what it sends. */
export async function startMockExport() {
  const server = createServer((request, response) => {
    mock.requests.push(request.headers);
    mock.answer(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const mock = {
    url: `http://127.0.0.1:${server.address().port}/products.csv.gz`,
    requests: [],
    answer: (response) => response.end(gzipSync(exportOf(50))),
    async [Symbol.asyncDispose]() {
      server.closeAllConnections();
      server.close();
    },
  };
  return mock;
}
