import type { ArticleTopic } from '@fragrant-path/knowledge/taxonomy';
import type { IconName } from '../base/iconPaths';

export const TOPICS: Record<ArticleTopic, { name: string; icon: IconName }> = {
  tuina: { name: 'Tui-na', icon: 'hand' },
  acupressure: { name: 'Acupressure', icon: 'target' },
  guasha: { name: 'Gua Sha', icon: 'stone' },
  lifestyle: { name: 'Lifestyle', icon: 'leaf' },
  diet: { name: 'Diet', icon: 'bowl' },
};

const SYSTEM_ICONS: Partial<Record<string, IconName>> = {
  respiratory: 'lungs',
  digestive: 'bowl',
  neurological: 'head',
  'sleep-mood': 'moon',
  musculoskeletal: 'bone',
  gynecological: 'female',
  pediatric: 'child',
  'ent-eye': 'eye',
  skin: 'hand',
  cardiovascular: 'pulse',
  endocrine: 'flame',
  urinary: 'drop',
};

export function getSystemIcon(systemId: string): IconName {
  return SYSTEM_ICONS[systemId] ?? 'yinYang';
}
