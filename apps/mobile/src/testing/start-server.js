// One real server, with the sample catalogue, serves all native tests. Each test makes its own user.
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

module.exports = async () => {
  const child = spawn(
    process.execPath,
    [path.join(__dirname, '../../../../tests/support/serve-for-jest.ts')],
    { stdio: ['pipe', 'pipe', 'inherit'] },
  );
  const [url] = await once(child.stdout, 'data');
  process.env.EXPO_PUBLIC_SERVER_URL = String(url).trim();
  globalThis.stopServer = () => child.stdin.end();
};
