import { bodyRegions } from '../src/atlas/bodyRegions';
import { acupoints } from '../src/library/acupoints';
import { articles } from '../src/library/articles';
import { bodySystems, conditions, patterns } from '../src/library/conditions';
import { constitutions } from '../src/library/constitutions';
import { actions, molecules, oils, singleOils } from '../src/library/oils';
import { books, sources } from '../src/library/sources';
import { symptomGroups, symptoms } from '../src/library/symptoms';
import { findBrokenLinks } from './contentFiles';

const collectFromPatterns = (getIds) => (condition) => condition.patterns.flatMap(getIds);

test.each([
  ['oils', 'effects', (oil) => oil.effects.map(({ actionId }) => actionId), actions],
  ['oils', 'components', (oil) => oil.components.map(({ moleculeId }) => moleculeId), molecules],
  ['oils', 'citations', (oil) => oil.citations.map(({ book }) => book), books],
  ['oils', 'compositionSourceId', (oil) => [oil.compositionSourceId], sources],
  ['oils', 'safetySourceIds', (oil) => oil.safetySourceIds, sources],
  ['blends', 'effects', (blend) => blend.effects.map(({ actionId }) => actionId), actions],
  ['blends', 'ingredients', (blend) => blend.ingredients.map(({ oilId }) => oilId), singleOils],
  ['safety-topics.json', 'sourceIds', (topic) => topic.sourceIds, sources],
  ['symptoms', 'group', (symptom) => [symptom.group], symptomGroups],
  ['symptoms', 'excludes', (symptom) => symptom.excludes, symptoms],
  ['symptoms', 'implies', (symptom) => symptom.implies ?? [], symptoms],
  [
    'conditions',
    'childConditionId',
    ({ childConditionId }) => (childConditionId ? [childConditionId] : []),
    conditions,
  ],
  ['conditions', 'systemId', (condition) => [condition.systemId], bodySystems],
  ['conditions', 'complaintSymptoms', (condition) => condition.complaintSymptoms, symptoms],
  ['conditions', 'keySymptoms', collectFromPatterns((pattern) => pattern.keySymptoms), symptoms],
  [
    'conditions',
    'otherSymptoms',
    collectFromPatterns((pattern) => pattern.otherSymptoms),
    symptoms,
  ],
  ['conditions', 'oilIds', collectFromPatterns(({ protocol }) => protocol.oilIds), oils],
  [
    'conditions',
    'acupointIds',
    collectFromPatterns(({ protocol }) => protocol.acupointIds),
    acupoints,
  ],
  ['constitutions.json', 'oilIds', ({ protocol }) => protocol.oilIds, oils],
  ['constitutions.json', 'acupointIds', ({ protocol }) => protocol.acupointIds, acupoints],
  ['constitutions.json', 'articleIds', (constitution) => constitution.articleIds, articles],
  [
    'assessment-questions.json',
    'scales',
    ({ scales }) => scales.map(({ constitutionId }) => constitutionId),
    constitutions,
  ],
  ['pain-regions.json', 'id', (region) => [region.id], bodyRegions],
  ['pain-rules.json', 'regionIds', (group) => group.regionIds, bodyRegions],
  ['pain-rules.json', 'rules', ({ rules }) => rules.map(({ patternId }) => patternId), patterns],
  ['pain-warning-signs.json', 'regionIds', (sign) => sign.regionIds, bodyRegions],
])('%s: every id in %s exists', (contentPath, field, getIds, collection) => {
  expect(findBrokenLinks(contentPath, field, getIds, collection)).toEqual([]);
});
