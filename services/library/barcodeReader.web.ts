import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import type * as phone from './barcodeReader';

// By default expo-camera's barcode-detector fetches this file from a public CDN.
const overrides = { locateFile: () => wasmUrl };

export const loadBarcodeReader: typeof phone.loadBarcodeReader = async () => {
  // Dynamic, as in expo-camera: a static import would move the package into the common chunk.
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // A failed download stays cached until it is purged.
    purgeZXingModule();
    throw error;
  }
};
