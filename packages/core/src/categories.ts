export const CATEGORIES = ['gym', 'cafe', 'pub', 'party'] as const;
export type Category = (typeof CATEGORIES)[number];
