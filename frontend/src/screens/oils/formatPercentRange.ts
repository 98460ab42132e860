import type { OilComponent } from '@fragrant-path/knowledge/schemas/oil';

export function formatPercentRange({ minPct, maxPct }: OilComponent): string {
  if (!maxPct) return 'Amount not reported';
  if (!minPct) return `Up to ${maxPct}%`;
  return minPct === maxPct ? `${maxPct}%` : `${minPct}–${maxPct}%`;
}
