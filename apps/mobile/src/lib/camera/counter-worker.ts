// The web build's counter. scripts/build-web.ts bundles it, and puts the models and WASM beside it.
import { observeFrameAsync, type Frame, type Observation } from '@crowd/counter';
import { loadLiteRt, loadModels } from '@crowd/counter/litert';

/** First `loaded` or `model_failed`, and then one reply to each picture. */
export type WorkerReply =
  | { type: 'loaded' }
  | { type: 'observed'; observation: Observation }
  | { type: 'model_failed' | 'crashed'; cause: string };

const reply: (message: WorkerReply) => void = (message) => self.postMessage(message);

const canvas = new OffscreenCanvas(1, 1);
const pen = canvas.getContext('2d', { alpha: false, willReadFrequently: true })!;

function frameFrom(picture: ImageBitmap): Frame {
  return {
    width: picture.width,
    height: picture.height,
    read({ width, height }) {
      canvas.width = Math.max(canvas.width, width);
      canvas.height = Math.max(canvas.height, height);
      pen.imageSmoothingQuality = 'high';
      pen.drawImage(picture, 0, 0, width, height);
      return { data: pen.getImageData(0, 0, width, height).data, width, height, format: 'RGBA' };
    },
  };
}

async function download(file: string): Promise<Uint8Array> {
  const response = await fetch(file);
  if (!response.ok) throw new Error(`${file}: ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

async function start(): Promise<void> {
  // LiteRT would wait for the strongest GPU to wake, though the model runs on the CPU.
  Object.defineProperty(navigator, 'gpu', { value: undefined });
  const runtime = loadLiteRt(new URL('.', self.location.href).href);
  const run = await loadModels(async (file) => (await Promise.all([download(file), runtime]))[0]);
  let frames = 0;
  self.onmessage = ({ data: picture }: MessageEvent<ImageBitmap>) =>
    observeFrameAsync(frameFrom(picture), frames++, run)
      .finally(() => picture.close())
      .then(
        (observation) => reply({ type: 'observed', observation }),
        (error) => reply({ type: 'crashed', cause: String(error) }),
      );
}

start().then(
  () => reply({ type: 'loaded' }),
  (error) => reply({ type: 'model_failed', cause: String(error) }),
);
