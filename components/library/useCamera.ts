import { useEffect, useState, type ComponentType } from 'react';
import type { BarcodeCameraProps } from './BarcodeCamera';

type CameraState =
  { status: 'off' | 'denied' | 'failed' } | { status: 'on'; View: ComponentType<BarcodeCameraProps> };

async function startCamera(): Promise<CameraState> {
  try {
    // Dynamic, to keep expo-camera out of the browser's first load.
    const { BarcodeCamera, prepareCamera } = await import('./BarcodeCamera');
    return (await prepareCamera()) ? { status: 'on', View: BarcodeCamera } : { status: 'denied' };
  } catch {
    return { status: 'failed' };
  }
}

export function useCamera(autoStart: boolean) {
  const [camera, setCamera] = useState<CameraState>({ status: 'off' });
  useEffect(() => {
    if (autoStart) void startCamera().then(setCamera);
  }, [autoStart]);
  return {
    camera,
    toggleCamera: async () => setCamera(camera.status === 'on' ? { status: 'off' } : await startCamera()),
    handleCameraError: () => setCamera({ status: 'failed' }),
  };
}
