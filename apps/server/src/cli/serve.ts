import { startServer } from '../server.ts';
import { readSettings } from '../settings.ts';

export async function serve() {
  const server = await startServer(readSettings(process.env));
  // npm passes on a signal that the terminal also sent, so a second one must not cut the first short.
  let closing: Promise<never> | undefined;
  const stop = () => (closing ??= server.close().then(() => process.exit(0)));
  process.on('SIGTERM', stop).on('SIGINT', stop);
  console.log(`Skinscan is running at ${server.url}`);
}
