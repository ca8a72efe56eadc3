import { citySchema, type City } from '@crowd/core';
import { z } from 'zod';
import { create } from 'zustand';
import { diskKeys } from '@/constants/disk-keys';
import { readFromDisk, writeToDisk } from '@/lib/disk';

const viewingSchema = z.object({
  /** The city on the map, which need not be the user's home city. */
  city: citySchema,
  lastPlace: z.object({ id: z.string(), name: z.string(), city: citySchema }).nullable(),
});
type Viewing = z.infer<typeof viewingSchema>;

export const useViewing = create<Viewing>(() => ({ city: 'BLR', lastPlace: null }));

function change(part: Partial<Viewing>): void {
  useViewing.setState(part);
  void writeToDisk(diskKeys.viewing, useViewing.getState());
}

export function viewCity(city: City): void {
  change({ city });
}

export function setLastPlace(lastPlace: Viewing['lastPlace']): void {
  change({ lastPlace });
}

export async function restoreViewing(homeCity: City): Promise<void> {
  useViewing.setState((await readFromDisk(diskKeys.viewing, viewingSchema)) ?? { city: homeCity });
}
