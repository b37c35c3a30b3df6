import { ensureBrowser } from './browser.ts';
import { buildWeb } from './build-web.ts';
import { MOBILE, run } from './run.ts';

ensureBrowser();
await buildWeb();
run('vitest run');
run('jest', { cwd: MOBILE });
run('playwright test');
