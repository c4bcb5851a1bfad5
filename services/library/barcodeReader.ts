/** Loads what expo-camera needs to read barcodes. Phones have it built in. */
export async function loadBarcodeReader(): Promise<void> {}
