import { createContext, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

/** The scroll view of the enclosing screen or dialog. */
export const ScrollViewContext = createContext<RefObject<ScrollView | null> | null>(null);

/** A field that shows an error calls this with its own view. Form provides it. */
export const RevealErrorContext = createContext<((field: View) => void) | null>(null);
