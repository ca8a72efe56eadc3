import { categorySchema } from '@crowd/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DetailPage } from '@/components/ui/detail-page';
import { QueryView } from '@/components/ui/query-view';
import { usePlacePage } from '@/queries/place';
import { FixForm } from './fix-form';

export function SuggestFixScreen(): ReactElement {
  const query = usePlacePage(useLocalSearchParams<{ id: string }>().id);
  if (query.data) return <FixForm place={query.data.place} />;
  return (
    <DetailPage title="Suggest a fix">
      <QueryView query={query}>{() => null}</QueryView>
    </DetailPage>
  );
}

export function AddPlaceScreen(): ReactElement {
  const { name, category } = useLocalSearchParams<{ name?: string; category?: string }>();
  return <FixForm name={name} category={categorySchema.safeParse(category).data} />;
}
