import 'expo';
import { launch } from '@/platform/launch';

// The databases' workers start while the rest of the app loads. The app reports a failure when it asks again.
launch().catch(() => undefined);

// A script of its own: V8 parses a whole script again if anything throws, even if caught, in its top level.
import('@/features/shell/web-entry').catch((error: unknown) => {
  document.getElementById('not-loaded')?.removeAttribute('hidden');
  console.error(error);
});
