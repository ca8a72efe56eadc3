import { CAMERA_RESOLUTION } from '@crowd/counter';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useFrameOutput, VisionCamera, type Frame } from 'react-native-vision-camera';
import type { LiveCameraProps } from '@/lib/camera/feed';
import { startPhoneFeed } from '@/lib/camera/phone-feed';
import { Viewfinder } from './viewfinder';

async function askForCamera(): Promise<boolean> {
  const status = VisionCamera.cameraPermissionStatus;
  if (status === 'not-determined') return VisionCamera.requestCameraPermission();
  return status === 'authorized';
}

/** Most frames are dropped while the model runs, and the library would warn of each. */
function ignoreDroppedFrame(): void {}

export function LiveCamera(props: LiveCameraProps): ReactElement | null {
  const { report } = props;
  const [permitted, setPermitted] = useState(false);
  useEffect(() => {
    let mounted = true;
    void askForCamera()
      .catch(() => false)
      .then((granted) => {
        if (!mounted) return;
        report(granted ? { type: 'permitted' } : { type: 'stopped', reason: 'denied' });
        setPermitted(granted);
      });
    return () => {
      mounted = false;
    };
  }, [report]);
  return permitted ? <PermittedCamera {...props} /> : null;
}

function PermittedCamera({ report, children }: LiveCameraProps): ReactElement {
  const [onFrame, setOnFrame] = useState<(frame: Frame) => void>();
  const [aspect, onAspect] = useState<number>();
  useEffect(
    () => startPhoneFeed({ report, onAspect, onWorklet: (worklet) => setOnFrame(() => worklet) }),
    [report],
  );
  const frames = useFrameOutput({
    targetResolution: CAMERA_RESOLUTION,
    pixelFormat: 'yuv',
    enablePhysicalBufferRotation: true,
    onFrame,
    onFrameDropped: ignoreDroppedFrame,
  });

  return (
    <Viewfinder aspect={aspect} overlay={children}>
      <Camera
        isActive
        device="back"
        outputs={[frames]}
        // Frames then lie the same way up as the preview, which the marks are drawn on.
        orientationSource="interface"
        // Android's default surface ignores the viewfinder's clipping.
        implementationMode="compatible"
        resizeMode="cover"
        style={StyleSheet.absoluteFill}
        onError={() => report({ type: 'stopped', reason: 'no_camera' })}
        onInterruptionStarted={() => report({ type: 'stopped', reason: 'interrupted' })}
      />
    </Viewfinder>
  );
}
