import { observeFrame, type Frame, type Observation } from '@crowd/counter';
import type { Image } from 'react-native-nitro-image';
import { HybridFrameConverter, type Frame as CameraFrame } from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';
import { MIN_FRAME_GAP } from './feed';
import type { PhoneModels } from './phone-models';

/**
 * Adds each image that it makes to `images`, for the caller to dispose. None may go sooner: on
 * Android a resize that changes nothing shares its source's bitmap.
 */
function uprightFrame(cameraFrame: CameraFrame, images: Image[]): Frame {
  'worklet';
  const keep = (image: Image): Image => {
    images.push(image);
    return image;
  };
  const whole = keep(HybridFrameConverter.convertFrameToImage(cameraFrame));
  const { width, height } = whole;

  return {
    width,
    height,
    read: (size) => {
      // On iOS a turned frame is only labelled so, and `resize` obeys the label.
      const raw = keep(whole.resize(size.width, size.height)).toRawPixelData();
      if (raw.pixelFormat === 'unknown') throw new Error('The pixel format is unknown.');
      const data = new Uint8Array(raw.buffer);
      return { data, width: raw.width, height: raw.height, format: raw.pixelFormat };
    },
  };
}

/** All three are called on the JavaScript thread, in order. */
interface FrameListeners {
  /** Before the slow work, so that the frame can be matched with how the phone was held. */
  onCapture: () => void;
  onObservation: (observation: Observation, aspect: number) => void;
  onFailure: (message: string) => void;
}

/** Makes the worklet that the camera's thread runs on each frame. */
export function frameWorklet(
  models: PhoneModels,
  { onCapture, onObservation, onFailure }: FrameListeners,
): (frame: CameraFrame) => void {
  // A worklet's captured variables are copies, and cannot be assigned.
  const progress = createSynchronizable({ frames: 0, lastAt: 0 });

  return (cameraFrame) => {
    'worklet';
    const images: Image[] = [];
    try {
      const { frames, lastAt } = progress.getBlocking();
      const now = Date.now();
      if (Math.abs(now - lastAt) < MIN_FRAME_GAP) return;
      progress.setBlocking({ frames: frames + 1, lastAt: now });

      scheduleOnRN(onCapture);
      const frame = uprightFrame(cameraFrame, images);
      const observation = observeFrame(frame, frames, (name, rgb) =>
        models[name].runSync([rgb.buffer]),
      );
      scheduleOnRN(onObservation, observation, frame.width / frame.height);
    } catch (error) {
      scheduleOnRN(onFailure, String(error));
    } finally {
      // The camera stalls once it has no free buffer.
      cameraFrame.dispose();
      images.forEach((image) => image.dispose());
    }
  };
}
