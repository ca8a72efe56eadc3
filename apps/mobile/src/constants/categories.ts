import type { Category } from '@crowd/core';
import type { IconName } from '@/components/ui/icon';

export const CATEGORY_LOOKS: Record<Category, { word: string; icon: IconName }> = {
  gym: { word: 'Gym', icon: 'barbell' },
  cafe: { word: 'Café', icon: 'cafe' },
  pub: { word: 'Pub', icon: 'beer' },
  party: { word: 'Party', icon: 'musical-notes' },
};
