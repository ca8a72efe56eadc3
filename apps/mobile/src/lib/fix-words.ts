import type { Fix, FixType, LatLng } from '@crowd/core';
import { CATEGORY_LOOKS } from '@/constants/categories';

export const FIX_WORDS: Record<FixType, string> = {
  name: 'Wrong name',
  area: 'Wrong area',
  position: 'Wrong pin',
  not_real: 'Not a real place',
  new_place: 'New place',
};

export function describePin({ lat, lng }: Partial<LatLng>): string {
  return `${lat?.toFixed(5)}, ${lng?.toFixed(5)}`;
}

export function describeProposal({ type, proposed }: Fix): string {
  const { name = '', area = '', category } = proposed;
  const words: Record<FixType, string> = {
    name,
    area,
    position: describePin(proposed),
    not_real: 'Remove it',
    new_place: [name, category && CATEGORY_LOOKS[category].word, area].join(' · '),
  };
  return words[type];
}
