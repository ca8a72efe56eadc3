import { describeMoment } from '@crowd/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOnline } from '@/api/connection';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/constants/theme';
import type { CityList } from '@/lib/city-list';
import { useNow } from '@/stores/clock';
import { SHEET_TEXT_LIMIT } from './list-sheet';
import type { ExploredCity } from './use-explored-city';

interface Props {
  explored: ExploredCity;
  query: UseQueryResult<CityList>;
}

/** Commas by hand: building a locale's number format is slow, and this is drawn at launch. */
function describeNumber(count: number): string {
  return String(count).replace(/(\d)(\d{3})$/, '$1,$2');
}

/** How many places there are, and how far to trust the list. */
export function ListSummary({ explored, query }: Props): ReactElement {
  const { shown, liveCount, origin } = explored;
  const { data: list, error } = query;
  const online = useOnline();
  const now = useNow();

  const total = `${describeNumber(shown.length)} ${shown.length === 1 ? 'place' : 'places'}`;
  const live = liveCount > 0 ? `${describeNumber(liveCount)} live` : 'none live';
  const doubt = !online ? 'Offline' : error ? 'Not updated' : list?.isFromDisk ? 'Updating' : null;
  const order = origin.isUser ? 'Nearest to you first' : 'From the city centre';
  const dated = list && doubt && `${doubt} · as of ${describeMoment(Date.parse(list.asOf), now)}`;
  return (
    <>
      <AppText size="lead" numberOfLines={1} maxFontSizeMultiplier={SHEET_TEXT_LIMIT}>
        {!list ? 'Places' : shown.length === 0 ? 'No places' : `${total} · ${live}`}
      </AppText>
      <View style={layout.row}>
        {dated && !online && <Icon name="cloud-offline-outline" size={16} />}
        <AppText
          aria-live="polite"
          size="small"
          tone={dated ? 'text' : 'muted'}
          maxFontSizeMultiplier={SHEET_TEXT_LIMIT}
          style={layout.shrink}
        >
          {dated || order}
        </AppText>
      </View>
    </>
  );
}
