import { acupoints } from './acupoints';
import { articles } from './articles';
import { bodySystems, conditions } from './conditions';
import { assessmentItems, constitutions } from './constitutions';
import { molecules, oils } from './oils';
import { symptoms } from './symptoms';

/** The main collections as arrays, each loaded on first access. */
export const library = {
  get oils() {
    return oils.getAll();
  },
  get molecules() {
    return molecules.getAll();
  },
  get bodySystems() {
    return bodySystems.getAll();
  },
  get conditions() {
    return conditions.getAll();
  },
  get symptoms() {
    return symptoms.getAll();
  },
  get acupoints() {
    return acupoints.getAll();
  },
  get articles() {
    return articles.getAll();
  },
  get constitutions() {
    return constitutions.getAll();
  },
  get assessmentItems() {
    return assessmentItems.getAll();
  },
};
