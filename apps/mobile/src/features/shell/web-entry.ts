import 'expo-router/entry';
import { ocr } from '@/platform/ocr';

if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => undefined);

// Whoever installs the app expects all of it to work offline, the reading of labels included.
if (matchMedia('(display-mode: standalone)').matches)
  navigator.serviceWorker?.ready.then(() => ocr.prepare()).catch(() => undefined);
