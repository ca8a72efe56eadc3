import { Accelerometer, Gyroscope } from 'expo-sensors';
import { Platform } from 'react-native';
import { smoothUp, turnBy, type Pose, type Vector } from './pose';

/** In milliseconds. A hand's turn changes little in this time. */
const SENSOR_INTERVAL = 25;

/** Reports how the phone is held; without a gyroscope, never. Returns the way to stop. */
export function watchPose(onPose: (pose: Pose) => void): () => void {
  // At rest, Android's accelerometer points to the sky and iOS's to the ground.
  const sign = Platform.OS === 'ios' ? -1 : 1;
  let up: Vector | undefined;
  let pose: Pose | undefined;
  let lastAt: number | undefined;

  Accelerometer.setUpdateInterval(SENSOR_INTERVAL);
  Gyroscope.setUpdateInterval(SENSOR_INTERVAL);
  const subscriptions = [
    Accelerometer.addListener(({ x, y, z }) => {
      up = smoothUp(up, { x: sign * x, y: sign * y, z: sign * z });
    }),
    Gyroscope.addListener(({ timestamp, ...spin }) => {
      if (!up) return;
      pose = turnBy(pose, spin, up, timestamp - (lastAt ?? timestamp));
      lastAt = timestamp;
      onPose(pose);
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
