import { format } from 'date-fns/format';

export function formatDateTime(isoDateTime: string): string {
  return format(isoDateTime, 'd MMM yyyy, HH:mm');
}
