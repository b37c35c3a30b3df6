import { buildWeb } from './build-web.ts';

await buildWeb();
process.argv.splice(2, 0, 'serve');
await import('../apps/server/src/cli/main.ts');
