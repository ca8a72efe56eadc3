import { frameOf } from '../frame-of';
import { LOOKS_PER_CYCLE } from '../looks';
import { observeFrameAsync, type RunModelAsync } from '../observe';
import { addToSweep, NEW_SWEEP, type Reading } from '../sweep/sweep';
import { listPictures, readPicture } from './pictures';

/** Files carry no times. This pace is slow enough that only a gap between views reads as haste. */
const MS_PER_LOOK = 1000;
const LIVE_SWEEP_LOOKS = 30;

export interface PathCount extends Pick<Reading, 'estimate' | 'hint'> {
  /** Pictures that could not be counted, or that were too far from the one before to be placed. */
  doubtful: string[];
}

/** Counts a picture as a still view, or a folder as one sweep. Throws a PictureError. */
export async function countPath(path: string, run: RunModelAsync): Promise<PathCount> {
  const files = await listPictures(path);
  // Few pictures are each looked at several times, as a live camera would linger on them.
  const looksEach = Math.max(
    1,
    Math.min(LOOKS_PER_CYCLE, Math.floor(LIVE_SWEEP_LOOKS / files.length)),
  );
  const doubtful = new Set<string>();
  let sweep = NEW_SWEEP;
  let frameNumber = 0;
  for (const file of files) {
    const frame = frameOf(await readPicture(file));
    for (let look = 0; look < looksEach; look++, frameNumber++) {
      const observation = await observeFrameAsync(frame, frameNumber, run);
      sweep = addToSweep(sweep, observation, { timeMs: frameNumber * MS_PER_LOOK });
      if (observation.problem || (sweep.track.lost && !observation.blank)) doubtful.add(file);
    }
  }
  return { estimate: sweep.reading.estimate, hint: sweep.reading.hint, doubtful: [...doubtful] };
}
