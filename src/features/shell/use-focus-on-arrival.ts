import type { ComponentRef, Ref } from 'react';
import type { View } from 'react-native';

/** A native stack moves the focus to a new screen by itself. */
export const useFocusOnArrival = (): Ref<ComponentRef<typeof View>> => null;
