import { createContext, runInContext } from 'node:vm';

const NATIVE = Symbol('native');

/** Marks a stand-in for a native object or function, which crosses between threads as itself. */
export const native = (value) => Object.assign(value, { [NATIVE]: true });

export const fakeWorklets = {
  scheduleOnRN: native((target, ...args) => target.onJsThread(...JSON.parse(JSON.stringify(args)))),
  createSynchronizable(value) {
    return native({ getBlocking: () => value, setBlocking: (next) => (value = next) });
  },
};

/**
 * Moves a worklet to a runtime of its own, as react-native-worklets does: it is rebuilt from the
 * code that Babel kept, and all that it captures is copied. A plain function cannot be called there.
 */
export function onCameraThread(worklet) {
  const runtime = createContext({ Date: { now: () => Date.now() } });
  function copy(value) {
    if (Object(value) !== value || value[NATIVE]) return value;
    if (value.__workletHash) {
      const rebuilt = runInContext(`(${value.__initData.code}\n)`, runtime);
      return rebuilt.bind({ __closure: copy(value.__closure) });
    }
    if (typeof value === 'function') return { onJsThread: value };
    if (Array.isArray(value)) return value.map(copy);
    if (ArrayBuffer.isView(value)) return value.slice();
    return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, copy(field)]));
  }
  return copy(worklet);
}
