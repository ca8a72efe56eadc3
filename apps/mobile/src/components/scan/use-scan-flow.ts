import { SECOND } from '@crowd/core';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useReducer, type Dispatch } from 'react';
import { watchForeground } from '@/lib/foreground';
import { advance, NEW_FLOW, type Flow, type FlowEvent } from '@/lib/scan/flow';

/** A camera that has been taken away does not always say so. */
const FRAME_DEADLINE = 15 * SECOND;

/** The flow, told of whatever should turn the camera off. */
export function useScanFlow(): [Flow, Dispatch<FlowEvent>] {
  const [flow, dispatch] = useReducer(advance, NEW_FLOW);

  useFocusEffect(
    useCallback(() => {
      const stopWatching = watchForeground((inFront) => {
        if (!inFront) dispatch({ type: 'stopped', reason: 'background' });
      });
      return () => {
        stopWatching();
        dispatch({ type: 'stopped', reason: 'paused' });
      };
    }, []),
  );

  useEffect(() => {
    if (flow.phase !== 'counting') return;
    const deadline = setTimeout(dispatch, FRAME_DEADLINE, { type: 'stopped', reason: 'stalled' });
    return () => clearTimeout(deadline);
  }, [flow]);

  return [flow, dispatch];
}
