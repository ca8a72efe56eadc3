// The phone's whole frame path, with the native libraries replaced at their edge.
import { CAMERA_RESOLUTION, frameOf, MODELS, observeFrame } from '@crowd/counter';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Accelerometer, Gyroscope } from 'expo-sensors';
import { AppState } from 'react-native';
import { cameraFrame, undisposed } from '@/lib/camera/testing/fake-images';
import { outputsOf, phone, resetPhone } from '@/lib/camera/testing/fake-phone';
import { onCameraThread } from '@/lib/camera/testing/fake-worklets';
import { TryCounterScreen } from './try-counter-screen';

jest.mock(
  'react-native-vision-camera',
  () => jest.requireActual('@/lib/camera/testing/fake-phone').fakeVisionCamera,
);
jest.mock(
  'react-native-fast-tflite',
  () => jest.requireActual('@/lib/camera/testing/fake-phone').fakeTflite,
);
jest.mock('expo-asset', () => jest.requireActual('@/lib/camera/testing/fake-phone').fakeAssets);
jest.mock('expo-sensors', () => jest.requireActual('@/lib/camera/testing/fake-sensors'));
jest.mock('react-native-worklets', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-worklets'),
  ...jest.requireActual('@/lib/camera/testing/fake-worklets').fakeWorklets,
}));
jest.mock('@crowd/counter/models/people-portrait.tflite', () => 'portrait', { virtual: true });
jest.mock('@crowd/counter/models/people-landscape.tflite', () => 'landscape', { virtual: true });
jest.mock('@/components/ui/icon', () => ({ Icon: () => null }));
jest.mock('expo-router', () => ({
  useIsFocused: () => true,
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
}));

const [RED, GREEN, BLUE, WHITE] = [
  [250, 0, 0],
  [0, 250, 0],
  [0, 0, 250],
  [250, 250, 250],
];
/** Upright, with a colour in each quarter: red at the top left, and white at the bottom right. */
const SCENE = {
  width: 960,
  height: 1280,
  at: (x, y) => (y < 640 ? (x < 480 ? RED : GREEN) : x < 480 ? BLUE : WHITE),
};

/** What the counter's own plain reader gives the model for the scene's first frames. */
function plainInputs(frames) {
  const { width, height, at } = SCENE;
  const data = new Uint8Array(width * height * 3);
  for (let i = 0; i < width * height; i++) data.set(at(i % width, i / width), i * 3);
  const frame = frameOf({ data, width, height, format: 'RGB' });
  return Array.from({ length: frames }, (_, frameNumber) => {
    let input;
    observeFrame(frame, frameNumber, (name, rgb) => ((input = rgb), outputsOf(MODELS[name])));
    return input;
  });
}
const PLAIN_INPUTS = plainInputs(3);

async function open() {
  render(<TryCounterScreen />);
  await act(async () => {});
}

function film({ os = 'android', orientation = 'up', scene = SCENE, frames = 1, gap = 200 } = {}) {
  const onFrame = onCameraThread(phone.camera.outputs[0].onFrame);
  for (let i = 0; i < frames; i++) {
    act(() => {
      jest.advanceTimersByTime(gap);
      onFrame(cameraFrame(scene, os, orientation));
    });
  }
}

function expectReleased() {
  expect(phone.camera).toBeNull();
  expect(Gyroscope.listeners.size + Accelerometer.listeners.size).toBe(0);
  expect(undisposed.size).toBe(0);
}

const appListeners = new Set();
const moveApp = (state) => act(() => appListeners.forEach((listener) => listener(state)));

beforeEach(() => {
  resetPhone();
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appListeners.add(listener);
    return { remove: () => appListeners.delete(listener) };
  });
});

test('the back camera gives upright frames, and both models load from files onto the CPU', async () => {
  await open();
  expect(phone.camera).toMatchObject({ device: 'back', orientationSource: 'interface' });
  expect(phone.camera.outputs).toMatchObject([
    { targetResolution: CAMERA_RESOLUTION, pixelFormat: 'yuv', enablePhysicalBufferRotation: true },
  ]);
  expect(phone.loads).toEqual([
    { url: 'file:///cache/portrait', delegates: [] },
    { url: 'file:///cache/landscape', delegates: [] },
  ]);
});

test.each([
  ['android', 'up'],
  ['android', 'right'],
  ['ios', 'up'],
  ['ios', 'right'],
])(
  'an %s frame facing %s reaches the model upright, as RGB, at its size',
  async (os, orientation) => {
    await open();
    film({ os, orientation, frames: 3 });
    expect(phone.runs).toHaveLength(3);
    phone.runs.forEach(({ width, height, rgb }, i) => {
      expect(rgb.length).toBe(width * height * 3);
      // Two ways of scaling differ only where colours meet.
      const differing = rgb.filter((level, at) => level !== PLAIN_INPUTS[i][at]);
      expect(differing.length / rgb.length).toBeLessThan(0.02);
    });
    expect(screen.getByText(/^Likely/)).toBeTruthy();
    expect(screen.getAllByTestId('person-mark', { includeHiddenElements: true })).not.toEqual([]);
    expect(undisposed.size).toBe(0);
  },
);

test('frames that come too soon are disposed without being counted', async () => {
  await open();
  film({ frames: 6, gap: 40 });
  expect(phone.runs).toHaveLength(2);
  expect(undisposed.size).toBe(0);
});

test('a dark frame is called dark, and never reaches the model', async () => {
  await open();
  film({ scene: { ...SCENE, at: (x) => [x % 3, 2, 2] } });
  expect(screen.getByText(/Too dark|Lens covered/)).toBeTruthy();
  expect(screen.getByText('No count yet')).toBeTruthy();
  expect(phone.runs).toEqual([]);
  expect(undisposed.size).toBe(0);
});

test('the gyroscope ends the sweep at a full turn', async () => {
  await open();
  const wall = { ...SCENE, at: () => WHITE };
  for (let second = 0; second < 20 && phone.camera; second++) {
    Accelerometer.emit({ x: 0, y: -1, z: 0 });
    Gyroscope.emit({ x: 0, y: -Math.PI / 9, z: 0, timestamp: second });
    film({ scene: wall, gap: 1000 });
  }
  expect(screen.getByText(/That’s a full turn/)).toBeTruthy();
  expect(phone.runs.length).toBeGreaterThan(14);
  expectReleased();
});

test.each([
  ['the model throws', () => ((phone.modelRuns = false), film()), 'The counter stopped'],
  ['a frame cannot be read', () => film({ scene: { ...SCENE, at: null } }), 'The counter stopped'],
  [
    'a call comes',
    () => act(() => phone.camera.onInterruptionStarted()),
    'The camera was interrupted',
  ],
  ['the camera fails', () => act(() => phone.camera.onError()), 'The camera isn’t available'],
  ['the app is left', () => moveApp('background'), 'Counting stopped'],
  ['no frame comes', () => act(() => jest.advanceTimersByTime(15_000)), 'The camera froze'],
  ['the phone is slow', () => film({ frames: 4, gap: 4000 }), 'Counting is too slow right now'],
])('when %s it says so, releases everything, and can start again', async (_, happen, title) => {
  await open();
  happen();
  expect(screen.getByText(title)).toBeTruthy();
  moveApp('active');
  expectReleased();

  await act(async () => fireEvent.press(screen.getByText('Start again')));
  expect(phone.camera.isActive).toBe(true);
});

test('leaving the screen stops the camera and the sensors', async () => {
  await open();
  film();
  screen.unmount();
  expectReleased();
});

test('a model that fails to load says so, with the camera released', async () => {
  phone.modelLoads = false;
  await open();
  expect(screen.getByText('The counter didn’t load')).toBeTruthy();
  expectReleased();
});

test('the camera opens after its prompt, which puts an Android app in the background', async () => {
  phone.permission = 'not-determined';
  let allow;
  phone.answerPrompt.mockReturnValue(new Promise((resolve) => (allow = resolve)));
  await open();
  moveApp('background');
  expect(phone.camera).toBeNull();
  await act(async () => allow(true));
  expect(screen.getByText('Turn slowly')).toBeTruthy();
  expect(phone.answerPrompt).toHaveBeenCalledTimes(1);
});

test('a denied camera is never opened, and the way to settings is offered', async () => {
  phone.permission = 'denied';
  await open();
  expect(screen.getByText('Scan needs the camera')).toBeTruthy();
  expect(screen.getByText('Open settings')).toBeTruthy();
  expectReleased();
});
