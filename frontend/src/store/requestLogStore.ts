import { millisecondsInHour } from 'date-fns/constants';
import { requestLogSchema } from '../types/access';
import { createPersistedStore } from './createPersistedStore';

export const MAX_REQUESTS_PER_HOUR = 30;

export const useRequestLogStore = createPersistedStore(
  'request-log',
  (value) => requestLogSchema.safeParse(value).data,
  {
    timestampsMs: [],
  },
);

/** Logs one AI request and returns true, or returns false if the hourly limit is reached. */
export function reserveRequest(now: Date): boolean {
  const nowMs = now.getTime();
  // Clamping stops a clock that was set back from blocking requests for longer than an hour.
  const timestampsMs = useRequestLogStore
    .getState()
    .timestampsMs.map((timestampMs) => Math.min(timestampMs, nowMs))
    .filter((timestampMs) => nowMs - timestampMs < millisecondsInHour);
  const isAllowed = timestampsMs.length < MAX_REQUESTS_PER_HOUR;
  useRequestLogStore.setState({
    timestampsMs: isAllowed ? [...timestampsMs, nowMs] : timestampsMs,
  });
  return isAllowed;
}
