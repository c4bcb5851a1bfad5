import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, Vibration, View } from 'react-native';
import { createRepeatFilter } from '@chalkline/domain/library/scanning';
import { onGradient, palettes, radius } from '@/constants/theme';
import { loadBarcodeReader } from '@/services/library/barcodeReader';

const scannerSettings: BarcodeSettings = { barcodeTypes: ['code128', 'code39', 'codabar', 'ean13', 'qr'] };
const vibrationMs = 40;

/** Resolves to whether the user allows the camera. */
export async function prepareCamera(): Promise<boolean> {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  if (granted) await loadBarcodeReader();
  return granted;
}

export interface BarcodeCameraProps {
  /** Called once for a code, however long it stays in view. */
  onScan(code: string): void;
  onError(): void;
}

export function BarcodeCamera({ onScan, onError }: BarcodeCameraProps) {
  const [isNewScan] = useState(createRepeatFilter);
  // In a browser, CameraView keeps calling the handler of its first render.
  const onScanRef = useRef(onScan);
  useEffect(() => {
    onScanRef.current = onScan;
  });

  function handleBarcode({ data }: { data: string }) {
    if (!isNewScan(data, performance.now())) return;
    Vibration.vibrate(vibrationMs);
    onScanRef.current(data);
  }

  return (
    <View role="img" aria-label="Camera view" style={styles.frame}>
      <CameraView
        style={StyleSheet.absoluteFill}
        facing="back"
        barcodeScannerSettings={scannerSettings}
        onBarcodeScanned={handleBarcode}
        onMountError={onError}
      />
      <View style={styles.target} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 2,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: palettes.dark.page,
  },
  target: {
    width: '80%',
    height: '65%',
    borderWidth: 2,
    borderColor: onGradient,
    borderRadius: radius.control,
  },
});
