export const ACCESSORY_IDS = [
  'santa_hat',
  'shades',
  'neon_colours',
  'party_hat',
  'sunset_colours',
  'heart_shades',
  'arcade_colours',
  'crown',
] as const;
export type AccessoryId = (typeof ACCESSORY_IDS)[number];

export const ACCESSORY_KINDS = ['hat', 'shades', 'colour'] as const;
export type AccessoryKind = (typeof ACCESSORY_KINDS)[number];

export interface Accessory {
  id: AccessoryId;
  name: string;
  kind: AccessoryKind;
  xpRequired: number;
  order: number;
}

const UNLOCKS: Record<AccessoryId, Omit<Accessory, 'id' | 'order'>> = {
  santa_hat: { name: 'Santa hat', kind: 'hat', xpRequired: 100 },
  shades: { name: 'Dark shades', kind: 'shades', xpRequired: 200 },
  neon_colours: { name: 'Neon', kind: 'colour', xpRequired: 300 },
  party_hat: { name: 'Party hat', kind: 'hat', xpRequired: 500 },
  sunset_colours: { name: 'Sunset', kind: 'colour', xpRequired: 700 },
  heart_shades: { name: 'Heart shades', kind: 'shades', xpRequired: 1000 },
  arcade_colours: { name: 'Arcade', kind: 'colour', xpRequired: 1500 },
  crown: { name: 'Crown', kind: 'hat', xpRequired: 2000 },
};

/** In the order that XP unlocks them. */
export const ACCESSORIES: readonly Accessory[] = ACCESSORY_IDS.map((id, index) => ({
  id,
  order: index + 1,
  ...UNLOCKS[id],
}));

export function accessoriesAmong(ids: readonly string[]): Accessory[] {
  return ACCESSORIES.filter(({ id }) => ids.includes(id));
}

export function isUnlocked({ xpRequired }: Accessory, xp: number): boolean {
  return xp >= xpRequired;
}

/** Takes the accessory off, or puts it on in place of any other of its kind. */
export function toggleAccessory(worn: readonly string[], accessory: Accessory): AccessoryId[] {
  const others = accessoriesAmong(worn).filter(({ kind }) => kind !== accessory.kind);
  return (worn.includes(accessory.id) ? others : [...others, accessory]).map(({ id }) => id);
}
