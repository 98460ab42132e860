import { contentLoaders } from '../../content';
import { groupBy } from '../arrays';
import type { Acupoint, AuthoredAcupoint } from '../schemas/acupoint';
import { CHANNELS, DONG_ZONES } from '../taxonomy';
import { createCollection } from './collection';
import { patterns } from './conditions';

function loadAcupoints(): Acupoint[] {
  const links = patterns
    .getAll()
    .flatMap(({ id, protocol }) =>
      protocol.acupointIds.map((acupointId) => ({ acupointId, patternId: id })),
    );
  const linksByAcupoint = groupBy(links, ({ acupointId }) => acupointId);
  const byChannel = groupBy(
    contentLoaders.acupoints() as AuthoredAcupoint[],
    ({ channel }) => channel,
  );
  return [...CHANNELS, ...DONG_ZONES]
    .flatMap((channel) => byChannel.get(channel) ?? [])
    .map((acupoint) => ({
      ...acupoint,
      patternIds: (linksByAcupoint.get(acupoint.id) ?? []).map(({ patternId }) => patternId),
    }));
}

export const acupoints = createCollection('acupoint', loadAcupoints);
