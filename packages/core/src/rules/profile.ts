import { HOUR, istStartOf, istWeekHour, outingDayStart, type WeekHour } from '../time';
import type { TimedCount } from './level';

const NEW_SAMPLE_WEIGHT = 0.2;
/** Fewer samples than this are not yet a pattern. */
export const SAMPLES_FOR_A_PATTERN = 3;

export interface Average {
  avgCount: number;
  samples: number;
}

/** One weekday and hour of a place's profile. */
export interface ProfileHour extends WeekHour, Average {
  lastSampleAt: number;
  /** The average before the latest week's samples, so tonight is not compared with itself. */
  earlier: Average | null;
}

/** Folds an accepted count into its hour. Counts must come in time order. */
export function addSample(before: ProfileHour | undefined, { count, at }: TimedCount): ProfileHour {
  return {
    ...istWeekHour(at),
    avgCount: before ? before.avgCount + NEW_SAMPLE_WEIGHT * (count - before.avgCount) : count,
    samples: (before?.samples ?? 0) + 1,
    lastSampleAt: at,
    earlier: averageOfEarlierWeeks(before, at),
  };
}

export function averageOfEarlierWeeks(slot: ProfileHour | undefined, now: number): Average | null {
  if (!slot) return null;
  const sampledThisHour = slot.lastSampleAt >= istStartOf(HOUR, now);
  return sampledThisHour ? slot.earlier : { avgCount: slot.avgCount, samples: slot.samples };
}

export function profileHourAt(
  profile: readonly ProfileHour[],
  at: number,
): ProfileHour | undefined {
  const { weekday, hour } = istWeekHour(at);
  return profile.find((slot) => slot.weekday === weekday && slot.hour === hour);
}

export interface UsualHour {
  hour: number;
  /** Null is a gap, which is not the same as an empty room. */
  avgCount: number | null;
  samples: number;
}

/** Today's chart: 24 hours from 06:00, so that a night stays whole. */
export function usualToday(profile: readonly ProfileHour[], now: number): UsualHour[] {
  return Array.from({ length: 24 }, (_, index) => {
    const at = outingDayStart(now) + index * HOUR;
    const slot = profileHourAt(profile, at);
    return {
      hour: istWeekHour(at).hour,
      avgCount: slot?.avgCount ?? null,
      samples: slot?.samples ?? 0,
    };
  });
}
