import { useEffect } from 'react';
import { native } from './fake-worklets';

/** What the native libraries have been told, and how they will answer. */
export const phone = {};

export function resetPhone() {
  Object.assign(phone, {
    permission: 'authorized',
    answerPrompt: jest.fn(async () => true),
    /** The camera view's props while it is mounted. Unmounting it stops the session. */
    camera: null,
    loads: [],
    runs: [],
    modelLoads: true,
    modelRuns: true,
  });
}

export const fakeVisionCamera = {
  VisionCamera: {
    get cameraPermissionStatus() {
      return phone.permission;
    },
    requestCameraPermission: () => phone.answerPrompt(),
  },
  HybridFrameConverter: native({ convertFrameToImage: (frame) => frame.toImage() }),
  useFrameOutput: (options) => options,
  Camera(props) {
    useEffect(() => {
      phone.camera = props;
      return () => void (phone.camera = null);
    });
    return null;
  },
};

export const fakeAssets = {
  Asset: {
    fromModule: (name) => ({ downloadAsync: async () => ({ localUri: `file:///cache/${name}` }) }),
  },
};

/** The anchors of SSD MobileNet: three shapes a cell on the finest grid, and six on five more. */
function anchorCount({ width, height }) {
  return [16, 32, 64, 128, 256, 512]
    .map((stride, grid) => Math.ceil(width / stride) * Math.ceil(height / stride) * (grid ? 6 : 3))
    .reduce((sum, anchors) => sum + anchors);
}

/** Boxes and logits that show one person. */
export function outputsOf(size) {
  const logits = new Float32Array(anchorCount(size)).fill(-9).fill(4, 999, 1000);
  return [new Float32Array(logits.length * 4).buffer, logits.buffer];
}

export const fakeTflite = {
  async loadTensorflowModel({ url }, delegates) {
    if (!phone.modelLoads) throw new Error('Failed to create TFLite interpreter!');
    phone.loads.push({ url, delegates });
    const size = jest.requireActual('@crowd/counter').MODELS[url.split('/').pop()];
    return native({
      runSync([input]) {
        if (!phone.modelRuns) throw new Error('Failed to run TFLite Model!');
        phone.runs.push({ ...size, rgb: new Uint8Array(input) });
        return outputsOf(size);
      },
    });
  },
};
