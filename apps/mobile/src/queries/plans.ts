import { getPlan, isPlanCurrent, listPlans, SECOND, type Plan } from '@crowd/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { request } from '@/api/client';
import { useServerEvent } from '@/api/server-events';
import { cacheKeys } from '@/constants/cache-keys';
import { useInFront } from '@/hooks/use-in-front';
import { useNow } from '@/stores/clock';
import { refetch } from './action';
import { cache } from './cache';

/** The socket brings the levels of one city, so those of a plan across cities are polled. */
const OTHER_CITY_POLL = 30 * SECOND;

export function usePlans(): UseQueryResult<Plan[]> {
  const now = useNow();
  return useQuery({
    queryKey: cacheKeys.planList,
    queryFn: async ({ signal }) => (await request(listPlans, { signal })).plans,
    select: (plans) => plans.filter((plan) => isPlanCurrent(plan, now)),
  });
}

/** The server takes each fetch as seeing the venues, so it is made only with the screen on show. */
export function useOpenPlan(id: string): UseQueryResult<Plan> {
  const isFocused = useIsFocused();
  const inFront = useInFront();
  return useQuery({
    queryKey: cacheKeys.plan(id),
    queryFn: async ({ signal }) => (await request(getPlan, { params: { id }, signal })).plan,
    enabled: isFocused && inFront,
    initialData: () =>
      cache.getQueryData<Plan[]>(cacheKeys.planList)?.find((plan) => plan.id === id),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      new Set(state.data?.places.map(({ city }) => city)).size > 1 ? OTHER_CITY_POLL : false,
  });
}

export function usePlanEvents(): void {
  useServerEvent('plan.changed', ({ planId }) =>
    refetch(cacheKeys.planList, cacheKeys.plan(planId)),
  );
  useServerEvent('places.changed', () => refetch(cacheKeys.plans));
}
