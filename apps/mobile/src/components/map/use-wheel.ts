import type { RefObject } from 'react';
import type { View } from 'react-native';

export type WheelHandler = (zoomBy: number, x: number, y: number) => void;

/** A phone has no wheel. */
export const useWheel: (view: RefObject<View | null>, onWheel: WheelHandler) => void = () => {};
