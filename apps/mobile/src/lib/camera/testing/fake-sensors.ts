function fakeSensor() {
  const listeners = new Set();
  return {
    listeners,
    setUpdateInterval() {},
    addListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit: (reading) => listeners.forEach((listener) => listener(reading)),
  };
}

export const Accelerometer = fakeSensor();
export const Gyroscope = fakeSensor();
