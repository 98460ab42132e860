import { formatSlug } from '@fragrant-path/knowledge/formatting';
import type { ChannelId } from '@fragrant-path/knowledge/taxonomy';

const DONG_PREFIX = 'dong-';

export function formatChannel(channelId: ChannelId): string {
  if (channelId === 'extra') return 'Extra points';
  if (channelId.startsWith(DONG_PREFIX))
    return `Dong’s ${formatSlug(channelId.slice(DONG_PREFIX.length)).toLowerCase()} zone`;
  return channelId.endsWith('vessel') ? formatSlug(channelId) : `${formatSlug(channelId)} channel`;
}
