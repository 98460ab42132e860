import type { ContentReference } from '@fragrant-path/knowledge/taxonomy';
import { requiresEntitlement } from '../../lib/access';
import { useAppNavigation } from '../../lib/navigation';
import { useIsEntitled } from '../../store/entitlementStore';
import { showTerm } from '../../store/overlayStore';

const CONTENT_SCREENS = {
  oil: 'Oil',
  condition: 'Condition',
  acupoint: 'Acupoint',
  article: 'Article',
} as const;

export function useOpenContent(): (reference: ContentReference) => void {
  const { openScreen } = useAppNavigation();
  return ({ type, id }) =>
    type === 'term' ? showTerm(id) : openScreen(CONTENT_SCREENS[type], { id });
}

export function useIsContentLocked({ type, id }: ContentReference): boolean {
  const isEntitled = useIsEntitled();
  return !isEntitled && type !== 'term' && requiresEntitlement(CONTENT_SCREENS[type], id);
}
