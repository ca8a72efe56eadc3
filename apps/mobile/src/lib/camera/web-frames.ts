export function nextVideoFrame(video: HTMLVideoElement): Promise<unknown> {
  return new Promise((resolve) => video.requestVideoFrameCallback(resolve));
}

/** Null where the bytes would not be the picture as shown: Safari cannot convert them to RGBA. */
async function plainPixels(video: HTMLVideoElement): Promise<ImageData | null> {
  if (!('VideoFrame' in window)) return null;
  const frame: VideoFrame & { rotation?: number; flip?: boolean } = new VideoFrame(video);
  try {
    const pixels = new ImageData(video.videoWidth, video.videoHeight);
    const isAsShown = !frame.rotation && !frame.flip && frame.visibleRect?.width === pixels.width;
    if (!isAsShown || frame.allocationSize({ format: 'RGBA' }) !== pixels.data.length) return null;
    await frame.copyTo(pixels.data, { format: 'RGBA' });
    return pixels;
  } finally {
    frame.close();
  }
}

/**
 * The frame on show, or null if there is none yet. Its bytes are copied where they can be, since
 * drawing a video fills Chromium's image cache with 400 MB of old frames.
 */
export async function copyFrame(video: HTMLVideoElement): Promise<ImageBitmap | null> {
  const pixels = await plainPixels(video).catch(() => null);
  // Chromium announces a camera's first frame before it can copy it.
  return createImageBitmap(pixels ?? video).catch(() => null);
}
