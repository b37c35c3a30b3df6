// Prints a server's address, and stops the server when standard input closes.
import { serveInScratchFolder } from '../browser/support/server.ts';

const server = await serveInScratchFolder();
console.log(server.url);
process.stdin.on('end', () => void server.stop()).resume();
