import {
  areaNameSchema,
  fixNoteSchema,
  placeNameSchema,
  type Category,
  type FixType,
  type LatLng,
  type Suggestion,
} from '@crowd/core';
import { problemWith } from './field-problem';

/** The form's fields. Each type of fix reads only its own, so changing type loses nothing. */
export interface FixDraft {
  type: FixType;
  placeId: string;
  name: string;
  area: string;
  category: Category | null;
  note: string;
}

export type DraftProblems = Partial<Record<keyof FixDraft, string>>;

export function problemsWithDraft({ type, name, area, category, note }: FixDraft): DraftProblems {
  const isNew = type === 'new_place';
  return {
    name: type === 'name' || isNew ? problemWith(placeNameSchema, name) : undefined,
    area: type === 'area' ? problemWith(areaNameSchema, area) : undefined,
    category: isNew && !category ? 'Choose what kind of place it is' : undefined,
    note: problemWith(fixNoteSchema, note),
  };
}

/** For a draft with no problems. Only a fix that places a pin asks for the position. */
export async function suggestionFrom(
  { type, placeId, name, area, category, note }: FixDraft,
  locate: () => Promise<LatLng>,
): Promise<Suggestion> {
  switch (type) {
    case 'name':
      return { type, placeId, note, proposed: { name } };
    case 'area':
      return { type, placeId, note, proposed: { area } };
    case 'position':
      return { type, placeId, note, proposed: await locate() };
    case 'not_real':
      return { type, placeId, note, proposed: {} };
    case 'new_place':
      return {
        type,
        note,
        proposed: { name, category: category as Category, ...(await locate()) },
      };
  }
}
