import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { View } from 'react-native';
import { newKey } from '@/utils/keys';
import type * as phone from './useFileDrop';

export const useFileDrop: typeof phone.useFileDrop = (onDrop) => {
  const targetRef = useRef<View>(null);
  const [dragging, setDragging] = useState(false);

  const handleDragEvent = useEffectEvent((event: DragEvent) => {
    event.preventDefault();
    setDragging(event.type === 'dragover');
    const file = event.type === 'drop' && event.dataTransfer?.files[0];
    if (file) onDrop({ key: newKey(), uri: URL.createObjectURL(file), name: file.name, size: file.size });
  });

  useEffect(() => {
    const element: unknown = targetRef.current;
    if (!(element instanceof HTMLElement)) return undefined;
    const listeners = new AbortController();
    for (const type of ['dragover', 'dragleave', 'drop'] as const)
      element.addEventListener(type, (event) => handleDragEvent(event), { signal: listeners.signal });
    return () => listeners.abort();
  }, []);

  return { targetRef, dragging };
};
