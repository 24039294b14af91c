import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { type CalendarDate, calendarDateOf } from '@/domain/numbers/calendar-date';

/** A phone keeps the app open for days, so the date is looked at again whenever it wakes. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(onWake, () => calendarDateOf(Date.now()));
}

function onWake(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
