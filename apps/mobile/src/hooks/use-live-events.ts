import { EVENTS_PATH, type City } from '@crowd/core';
import { onlineManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { checkServer } from '@/api/connection';
import { EventSocket } from '@/api/event-socket';
import { emitServerEvent, useServerEvent } from '@/api/server-events';
import { SERVER_URL } from '@/constants/settings';
import { watchForeground } from '@/lib/foreground';
import { refetchEverything } from '@/queries/cache';
import { expireSession, useSession } from '@/stores/session';
import { useViewing } from '@/stores/viewing';

const useVisitedCity = create<City | null>(() => null);

function followedCity(): City {
  return useVisitedCity.getState() ?? useViewing.getState().city;
}

function keepConnected(token: string): () => void {
  const socket = new EventSocket({
    connect: () => new WebSocket(SERVER_URL.replace(/^http/, 'ws') + EVENTS_PATH),
    token,
    city: followedCity(),
    onEvent: emitServerEvent,
    onDrop: checkServer,
    onSessionEnded: () => expireSession(token),
  });
  const stoppers = [
    useViewing.subscribe(() => socket.follow(followedCity())),
    useVisitedCity.subscribe(() => socket.follow(followedCity())),
    onlineManager.subscribe((online) => online && socket.hurry()),
    // A socket may have died unnoticed in the background.
    watchForeground((inFront) => inFront && socket.open()),
    () => socket.close(),
  ];
  socket.open();
  return () => stoppers.forEach((stop) => stop());
}

/** Holds the session's one socket, and refetches whatever changed while it was not listening. */
export function useLiveEvents(): void {
  const token = useSession((session) => session.token);
  useEffect(() => (token ? keepConnected(token) : undefined), [token]);
  useServerEvent('ready', refetchEverything);
}

/** While this screen is in front, listens to `city` in place of the one on the map. */
export function useEventsFrom(city: City | undefined): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || !city) return;
    useVisitedCity.setState(city, true);
    return () => useVisitedCity.setState(null, true);
  }, [isFocused, city]);
}
