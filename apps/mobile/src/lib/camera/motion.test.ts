import { Accelerometer, Gyroscope } from 'expo-sensors';
import { Platform } from 'react-native';
import { watchPose } from './motion';

jest.mock('expo-sensors', () => jest.requireActual('./testing/fake-sensors'));
afterEach(() => jest.restoreAllMocks());

/** Turns a phone to the right for a second, at 90° a second. `up` is the sky in its own axes. */
function turnRight(os, up) {
  jest.replaceProperty(Platform, 'OS', os);
  const times = (factor) => ({ x: up[0] * factor, y: up[1] * factor, z: up[2] * factor });
  let pose;
  const stop = watchPose((latest) => (pose = latest));
  for (let tick = 0; tick <= 40; tick++) {
    Accelerometer.emit(times(os === 'ios' ? -1 : 1));
    Gyroscope.emit({ ...times(-Math.PI / 2), timestamp: 5000 + tick / 40 });
  }
  stop();
  return pose;
}

describe.each(['android', 'ios'])('on %s', (os) => {
  test('a quarter turn to the right adds 90°, held upright or aimed down', () => {
    const turned = { headingDegrees: expect.closeTo(90), upright: true };
    expect(turnRight(os, [0, 1, 0])).toEqual(turned);
    expect(turnRight(os, [0, 0.8, 0.6])).toEqual(turned);
  });

  test('a phone on its side, upside down or aimed at the floor is not upright', () => {
    for (const up of [
      [1, 0, 0],
      [0, -1, 0],
      [0, 0.28, 0.96],
    ]) {
      expect(turnRight(os, up)).toEqual({ headingDegrees: expect.closeTo(90), upright: false });
    }
  });
});
