import { CITIES, type Category, type City } from '@crowd/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyView } from '@/components/ui/empty-view';

const PLURALS: Record<Category, string> = {
  gym: 'gyms',
  cafe: 'cafés',
  pub: 'pubs',
  party: 'parties',
};

interface Props {
  city: City;
  /** The filters, or else the search, that found nothing. */
  categories?: Category[];
  typed?: string;
}

export function NothingListed({ city, categories = [], typed }: Props): ReactElement {
  const kinds = categories.map((category) => PLURALS[category]).join(' or ') || 'places';
  const what = typed ? `Nothing like “${typed}” is` : `No ${kinds} are`;
  const params = { name: typed, category: categories[0] };
  return (
    <EmptyView
      title={`${what} listed in ${CITIES[city].name} yet`}
      action={{
        label: 'Add a place',
        onPress: () => router.push({ pathname: '/fix/new', params }),
      }}
    />
  );
}
