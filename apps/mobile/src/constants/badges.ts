import type { BadgeId } from '@crowd/core';
import type { IconName } from '@/components/ui/icon';

export const BADGE_ICONS: Record<BadgeId, IconName> = {
  first_scan: 'ribbon',
  ten_places: 'map',
  night_owl: 'moon',
};
