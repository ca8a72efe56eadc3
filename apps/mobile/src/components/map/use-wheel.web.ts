import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';
import type { WheelHandler } from './use-wheel';

/** Scrolled pixels for one step of zoom. A trackpad's pinch comes as a small scroll with Ctrl. */
const PIXELS_PER_STEP = { wheel: 240, pinch: 60 };

export function useWheel(view: RefObject<View | null>, onWheel: WheelHandler): void {
  const handle = useEffectEvent((event: WheelEvent) => {
    event.preventDefault();
    const steps = -event.deltaY / PIXELS_PER_STEP[event.ctrlKey ? 'pinch' : 'wheel'];
    onWheel(steps, event.clientX, event.clientY);
  });
  useEffect(() => {
    const element = view.current as unknown as HTMLElement;
    const listener = (event: WheelEvent): void => handle(event);
    element.addEventListener('wheel', listener, { passive: false });
    return () => element.removeEventListener('wheel', listener);
  }, [view]);
}
