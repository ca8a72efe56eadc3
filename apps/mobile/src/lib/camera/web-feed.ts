import { MIN_FRAME_GAP, type CameraFailure, type FeedEvent } from './feed';
import { leaseCounter } from './web-counter';
import { copyFrame, nextVideoFrame } from './web-frames';
import { openPreview } from './web-preview';

export interface PictureShape {
  aspect: number;
  /** expo-camera shows a camera that faces the user as a mirror would. */
  mirrored: boolean;
}

interface Listeners {
  report: (event: FeedEvent) => void;
  onShape: (shape: PictureShape) => void;
}

/** Shows the camera in `container` and counts its frames in a worker. Returns the way to stop. */
export function startWebFeed(container: HTMLElement, { report, onShape }: Listeners): () => void {
  let running = true;
  const counter = leaseCounter();
  const preview = openPreview(container);

  const emit = (event: FeedEvent): void => void (running && report(event));
  const fail = (reason: CameraFailure, cause?: unknown): void => {
    if (running && cause) console.warn(cause);
    emit({ type: 'stopped', reason });
  };

  async function watchPicture(video: HTMLVideoElement): Promise<void> {
    await nextVideoFrame(video);
    const track = (video.srcObject as MediaStream).getVideoTracks()[0]!;
    track.onended = track.onmute = () => fail('interrupted');
    const mirrored = (track.getSettings().facingMode ?? 'user') === 'user';
    const measure = (): void => onShape({ aspect: video.videoWidth / video.videoHeight, mirrored });
    video.onresize = measure;
    measure();
  }

  async function count(video: HTMLVideoElement): Promise<void> {
    emit({ type: 'permitted' });
    void watchPicture(video);
    let reply = await counter.ready;
    if (!('cause' in reply)) emit({ type: 'loaded' });

    while (running && !('cause' in reply)) {
      const rest = new Promise((resolve) => setTimeout(resolve, MIN_FRAME_GAP));
      await nextVideoFrame(video);
      const timeMs = Date.now();
      const picture = await copyFrame(video);
      if (!picture) continue;
      if (!running) return picture.close();
      reply = await counter.observe(picture);
      if (reply.type === 'observed')
        emit({ type: 'frame', observation: reply.observation, timeMs });
      await rest;
    }
    if ('cause' in reply) fail(reply.type, reply.cause);
  }

  preview.video
    .then(count, (error: Error) => fail(error.name === 'NotAllowedError' ? 'denied' : 'no_camera'))
    .catch((error) => fail('crashed', error));

  return () => {
    running = false;
    counter.release();
    preview.close();
  };
}
