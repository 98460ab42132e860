import { formatList } from '../formatting';
import { PAIN_DURATIONS, PAIN_TRIGGERS, type PainDuration, type PainTrigger } from './options';

export function formatDurations(durations: readonly PainDuration[]): string {
  const options = PAIN_DURATIONS.filter(({ value }) => durations.includes(value));
  return formatList(
    options.map(({ phrase }) => phrase),
    'or',
  );
}

export function formatTriggers(triggers: readonly PainTrigger[]): string {
  const options = PAIN_TRIGGERS.filter(({ value }) => triggers.includes(value));
  return formatList(options.map(({ phrase }) => phrase));
}
