export { scoreAssessment } from './assessment/scoreAssessment';
export { library } from './library/library';
export { makeRecipe } from './recipes/makeRecipe';
export { findRedFlags } from './redFlags/findRedFlags';
export { search } from './search/search';
