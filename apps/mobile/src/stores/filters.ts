import type { Category } from '@crowd/core';
import { create } from 'zustand';

export interface Filters {
  /** None chosen means all of them. */
  categories: Category[];
  liveOnly: boolean;
}

const NONE: Filters = { categories: [], liveOnly: false };

export const useFilters = create<Filters>(() => NONE);

export function toggleCategory(category: Category): void {
  useFilters.setState(({ categories }) => ({
    categories: categories.includes(category)
      ? categories.filter((other) => other !== category)
      : [...categories, category],
  }));
}

export function setLiveOnly(liveOnly: boolean): void {
  useFilters.setState({ liveOnly });
}

export function clearFilters(): void {
  useFilters.setState(NONE);
}
