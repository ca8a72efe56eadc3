import type { Frame } from 'react-native-vision-camera';
import type { FeedEvent, Sample } from './feed';
import { watchPose } from './motion';
import { frameWorklet } from './phone-frames';
import { loadPhoneModels } from './phone-models';
import type { Pose } from './pose';

interface Listeners {
  report: (event: FeedEvent) => void;
  /** The models have loaded: give this worklet to the camera. */
  onWorklet: (worklet: (frame: Frame) => void) => void;
  onAspect: (aspect: number) => void;
}

/** Joins the models, the gyroscope and the camera's frames. Returns the way to stop. */
export function startPhoneFeed({ report, onWorklet, onAspect }: Listeners): () => void {
  let running = true;
  let pose: Pose | undefined;
  let captured: Omit<Sample, 'observation'>;
  const stopPose = watchPose((latest) => (pose = latest));

  const fail = (reason: 'model_failed' | 'crashed', cause: unknown): void => {
    if (!running) return;
    console.warn(cause);
    report({ type: 'stopped', reason });
  };
  loadPhoneModels().then(
    (models) => {
      if (!running) return;
      const worklet = frameWorklet(models, {
        onCapture: () => {
          captured = { timeMs: Date.now(), pose };
        },
        onObservation: (observation, aspect) => {
          if (!running) return;
          onAspect(aspect);
          report({ type: 'frame', observation, ...captured });
        },
        onFailure: (message) => fail('crashed', message),
      });
      onWorklet(worklet);
      report({ type: 'loaded' });
    },
    (error) => fail('model_failed', error),
  );

  return () => {
    running = false;
    stopPose();
  };
}
