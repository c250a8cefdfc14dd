import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useSessionStore } from '@/contexts/SessionContext';
import type { ServerClock } from '@/services/session/ServerClock';

import { useCourse } from './useCourse';

const DEFAULT_INTERVAL_MS = 30_000;

/** Returns the current instant on the server's clock, renewed every `intervalMs`. */
export function useNow(intervalMs: number = DEFAULT_INTERVAL_MS): Date {
  const { clock } = useSessionStore();
  const [now, setNow] = useState(() => clock.getNow());
  useEffect(
    () => subscribeToTicks(clock, intervalMs, () => setNow(clock.getNow())),
    [clock, intervalMs],
  );
  return now;
}

/** Returns the course's date as YYYY-MM-DD. */
export function useToday(): string {
  return useLocalTimestampPart(0, 10);
}

/** Returns the course's month as YYYY-MM. */
export function useCurrentMonth(): string {
  return useLocalTimestampPart(0, 7);
}

/** Returns the course's time of day as HH:mm. */
export function useLocalTime(): string {
  return useLocalTimestampPart(11, 16);
}

/** Returns a slice of the course's ISO wall-clock time, and renders only when it changes. */
function useLocalTimestampPart(startIndex: number, endIndex: number): string {
  const { clock } = useSessionStore();
  const { utcOffsetMinutes } = useCourse();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToTicks(clock, DEFAULT_INTERVAL_MS, listener),
    [clock],
  );
  return useSyncExternalStore(subscribe, () =>
    new Date(clock.getNow().getTime() + utcOffsetMinutes * 60_000)
      .toISOString()
      .slice(startIndex, endIndex),
  );
}

function subscribeToTicks(clock: ServerClock, intervalMs: number, onTick: () => void): () => void {
  const timer = setInterval(onTick, intervalMs);
  const unsubscribeFromClock = clock.subscribe(onTick);
  // Timers do not run in the background.
  const appStateSubscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    unsubscribeFromClock();
    appStateSubscription.remove();
  };
}
