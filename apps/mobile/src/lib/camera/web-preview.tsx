import { CameraView } from 'expo-camera';
import { createRoot } from 'react-dom/client';
import { StyleSheet } from 'react-native';

interface Preview {
  /** Rejects with the browser's reason for giving no camera. */
  video: Promise<HTMLVideoElement>;
  close: () => void;
}

/**
 * expo-camera leaves the camera on for good if it is unmounted while still opening it. So it
 * lives in a React root of its own, which outlasts the screen until the camera has answered.
 */
export function openPreview(container: HTMLElement): Preview {
  const host = container.appendChild(document.createElement('div'));
  const root = createRoot(host);
  const video = new Promise<HTMLVideoElement>((resolve, reject) => {
    root.render(
      <CameraView
        facing="back"
        style={StyleSheet.absoluteFill}
        onCameraReady={() => resolve(host.querySelector('video')!)}
        onMountError={reject}
      />,
    );
  });
  const unmount = (): void => void setTimeout(() => root.unmount());
  return {
    video,
    close() {
      host.remove();
      video.then(unmount, unmount);
    },
  };
}
