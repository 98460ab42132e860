import { authoredAcupointSchema } from '../src/schemas/acupoint';
import { authoredArticleSchema, termSchema } from '../src/schemas/article';
import { sourceSchema } from '../src/schemas/common';
import { bodySystemSchema, conditionSchema } from '../src/schemas/condition';
import { authoredConstitutionSchema, authoredQuestionSchema } from '../src/schemas/constitution';
import { creditSchema } from '../src/schemas/editorial';
import { moleculeSchema } from '../src/schemas/molecule';
import { safetyTopicSchema } from '../src/schemas/safety';
import { actionSchema, authoredBlendSchema, bookSchema, singleOilSchema } from '../src/schemas/oil';
import { painRegionSchema, painRuleGroupSchema, warningSignSchema } from '../src/schemas/pain';
import { symptomGroupSchema, symptomSchema } from '../src/schemas/symptom';
import { findDuplicates, findSchemaErrors, readRecords } from './contentFiles';

describe.each([
  ['actions.json', actionSchema],
  ['acupoints', authoredAcupointSchema],
  ['articles', authoredArticleSchema],
  ['assessment-questions.json', authoredQuestionSchema],
  ['blends', authoredBlendSchema],
  ['body-systems.json', bodySystemSchema],
  ['books.json', bookSchema],
  ['conditions', conditionSchema],
  ['constitutions.json', authoredConstitutionSchema],
  ['credits.json', creditSchema],
  ['glossary.json', termSchema],
  ['safety-topics.json', safetyTopicSchema],
  ['molecules.json', moleculeSchema],
  ['oils', singleOilSchema],
  ['pain-regions.json', painRegionSchema],
  ['pain-rules.json', painRuleGroupSchema],
  ['pain-warning-signs.json', warningSignSchema],
  ['sources.json', sourceSchema],
  ['symptom-groups.json', symptomGroupSchema],
  ['symptoms', symptomSchema],
])('%s', (contentPath, schema) => {
  test('every record matches its schema', () => {
    expect(findSchemaErrors(contentPath, schema)).toEqual([]);
  });

  test('ids are unique', () => {
    expect(findDuplicates(readRecords(contentPath).map(([, record]) => record.id))).toEqual([]);
  });
});
