import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { LiveCameraProps } from '@/lib/camera/feed';
import { startWebFeed, type PictureShape } from '@/lib/camera/web-feed';
import { Viewfinder } from './viewfinder';

export function LiveCamera({ report, children }: LiveCameraProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const [shape, onShape] = useState<PictureShape>();
  useEffect(() => startWebFeed(container.current!, { report, onShape }), [report]);
  return (
    <Viewfinder {...shape} overlay={children}>
      <div ref={container} />
    </Viewfinder>
  );
}
