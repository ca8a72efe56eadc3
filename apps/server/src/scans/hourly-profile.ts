import type { ProfileHour, WeekHour } from '@crowd/core';
import { sql, type RawBuilder } from 'kysely';
import { epochMilliseconds } from '../db/sql-values';

const AS_PROFILE_HOUR = sql`json_build_object(
  'weekday', weekday, 'hour', hour, 'avgCount', avg_count, 'samples', samples,
  'lastSampleAt', ${epochMilliseconds('last_sample_at')}, 'earlier', earlier)`;

export function profileOf(placeId: string): RawBuilder<ProfileHour[]> {
  return sql`(select coalesce(json_agg(${AS_PROFILE_HOUR}), '[]')
    from hourly_profiles where place_id = ${placeId})`;
}

export function profileHourOf(placeId: string, slot: WeekHour): RawBuilder<ProfileHour | null> {
  return sql`(select ${AS_PROFILE_HOUR} from hourly_profiles
    where place_id = ${placeId} and weekday = ${slot.weekday} and hour = ${slot.hour})`;
}

export function saveProfileHour(placeId: string, slot: ProfileHour): RawBuilder<unknown> {
  return sql`
    insert into hourly_profiles (place_id, weekday, hour, avg_count, samples, last_sample_at, earlier)
    values (${placeId}, ${slot.weekday}, ${slot.hour}, ${slot.avgCount}, ${slot.samples},
      ${new Date(slot.lastSampleAt)}, ${slot.earlier && JSON.stringify(slot.earlier)})
    on conflict (place_id, weekday, hour) do update set
      avg_count = excluded.avg_count, samples = excluded.samples,
      last_sample_at = excluded.last_sample_at, earlier = excluded.earlier`;
}
