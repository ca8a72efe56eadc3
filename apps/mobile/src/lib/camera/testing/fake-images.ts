// Camera frames and images that behave as the Kotlin and Swift of vision-camera and nitro-image do.
// A picture is {width, height, at(x, y)}, where `at` gives [r, g, b].

/** Every frame and image that has not been disposed. */
export const undisposed = new Set();

const scaled = (picture, width, height) => ({
  width,
  height,
  at: (x, y) => picture.at((x * picture.width) / width, (y * picture.height) / height),
});
const onItsSide = ({ width, height, at }) => ({
  width: height,
  height: width,
  at: (x, y) => at(width - 1 - y, x),
});

function rawPixels({ width, height, at }, pixelFormat) {
  const bytes = new Uint8Array(width * height * 4).fill(255);
  const [red, green, blue] = [...'RGB'].map((channel) => pixelFormat.indexOf(channel));
  for (let i = 0; i < width * height; i++) {
    const pixel = at(i % width, Math.floor(i / width));
    bytes[i * 4 + red] = pixel[0];
    bytes[i * 4 + green] = pixel[1];
    bytes[i * 4 + blue] = pixel[2];
  }
  return { buffer: bytes.buffer, width, height, pixelFormat };
}

function tracked(fields, onDispose = () => {}) {
  const object = {
    ...fields,
    dispose() {
      if (!undisposed.delete(object)) throw new Error('Disposed twice');
      onDispose();
    },
  };
  undisposed.add(object);
  return object;
}

/** A resize that changes nothing gives the same bitmap, and disposing recycles it. */
function androidImage(bitmap) {
  const alive = () => {
    if (bitmap.recycled) throw new Error('Cannot use a recycled bitmap');
    return bitmap;
  };
  const derive = (next) =>
    androidImage(next.width === bitmap.width && next.height === bitmap.height ? bitmap : next);
  const methods = {
    resize: (width, height) => derive(scaled(alive(), width, height)),
    toRawPixelData: () => rawPixels(alive(), 'RGBA'),
  };
  const { width, height } = bitmap;
  return tracked({ width, height, ...methods }, () => (bitmap.recycled = true));
}

/** Its size and `resize` obey the orientation label; the raw pixels do not. */
function iosImage(shown, stored = shown) {
  return tracked({
    width: shown.width,
    height: shown.height,
    resize: (width, height) => iosImage(scaled(shown, width, height)),
    toRawPixelData: () => rawPixels(stored, 'BGRA'),
  });
}

/** `orientation` is 'up', or 'right' for a buffer that lies on its side as the sensor does. */
export function cameraFrame(scene, os, orientation) {
  const stored = orientation === 'up' ? scene : onItsSide(scene);
  const toImage = () => (os === 'ios' ? iosImage(scene, stored) : androidImage({ ...scene }));
  return tracked({ width: stored.width, height: stored.height, orientation, toImage });
}
