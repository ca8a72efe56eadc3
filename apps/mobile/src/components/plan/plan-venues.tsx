import { withLevel, type PlaceLevel, type Plan } from '@crowd/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useServerEvent } from '@/api/server-events';
import { PlaceRow } from '@/components/explore/place-row';
import { AppText } from '@/components/ui/app-text';
import { PillButton } from '@/components/ui/pill-button';
import { TitledBlock } from '@/components/ui/titled-block';
import { layout } from '@/constants/theme';
import { VenuesSheet } from './venues-sheet';

export function PlanVenues(props: { plan: Plan; canEdit: boolean }): ReactElement | null {
  const { plan, canEdit } = props;
  const [editing, setEditing] = useState<Plan | null>(null);
  const [heard, setHeard] = useState<Record<string, PlaceLevel>>({});
  useServerEvent('place.level', ({ place }) => {
    if (!plan.placeIds.includes(place.id)) return;
    setHeard((levels) => ({ ...levels, [place.id]: withLevel(levels[place.id] ?? place, place) }));
  });
  if (plan.places.length === 0) return null;

  const isCrawl = plan.places.length > 1;
  return (
    <TitledBlock
      title={isCrawl ? 'Venues' : 'Venue'}
      trailing={
        canEdit && (
          <PillButton
            compact
            kind="secondary"
            label="Edit"
            aria-label="Edit venues"
            onPress={() => setEditing(plan)}
          />
        )
      }
    >
      <View>
        {plan.places.map((place, index) => (
          <View key={place.id} style={layout.row}>
            {isCrawl && (
              <AppText size="lead" tone="muted">
                {index + 1}
              </AppText>
            )}
            <View style={layout.fill}>
              <PlaceRow
                place={withLevel(place, heard[place.id] ?? place)}
                onPress={({ id }) => router.push(`/place/${id}`)}
              />
            </View>
          </View>
        ))}
      </View>
      {editing && <VenuesSheet from={editing} onClose={() => setEditing(null)} />}
    </TitledBlock>
  );
}
