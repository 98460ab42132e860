import { acupoints } from '@fragrant-path/knowledge/library/acupoints';
import { articles } from '@fragrant-path/knowledge/library/articles';
import { conditions } from '@fragrant-path/knowledge/library/conditions';
import { oils } from '@fragrant-path/knowledge/library/oils';
import type { ScreenName, TabParams } from '../types/routes';

/** The one rule for what is locked. An unknown id is not locked, so it shows "Not found". */
export function requiresEntitlement(
  screenName: ScreenName | keyof TabParams,
  id?: string,
): boolean {
  switch (screenName) {
    case 'Oil':
      return oils.findById(id ?? '')?.free === false;
    case 'Condition':
      return conditions.findById(id ?? '')?.free === false;
    case 'Acupoint':
    case 'AcupointZoom':
      return acupoints.findById(id ?? '')?.free === false;
    case 'Article':
      return articles.findById(id ?? '')?.free === false;
    case 'Chat':
    case 'PatternFinder':
      // A saved session is the user's own record and stays readable.
      return id === undefined;
    case 'Assessment':
    case 'Constitution':
    case 'PainGuide':
      return true;
    default:
      return false;
  }
}
