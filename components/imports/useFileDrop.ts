import { useRef } from 'react';
import type { View } from 'react-native';
import type { PickedFile } from '@/services/files/pick';

/** Accepts a file that is dragged onto the View with `targetRef`. Phones only pick files. */
export function useFileDrop(_onDrop: (file: PickedFile) => void) {
  return { targetRef: useRef<View>(null), dragging: false };
}
