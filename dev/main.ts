import '../src/theme/global.css';
import './browser.css';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

await Promise.all([
  LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
  ...Array.from(document.fonts, (font) => font.load()),
]);

// Skia's modules read the CanvasKit global when they load, so the app is imported afterwards.
const { startApp } = await import('./startApp');
await startApp();
