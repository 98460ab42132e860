import { authoredAcupointSchema } from '../src/schemas/acupoint';
import { authoredArticleSchema, termSchema } from '../src/schemas/article';
import { sourceSchema } from '../src/schemas/common';
import { bodySystemSchema, conditionSchema } from '../src/schemas/condition';
import { creditSchema } from '../src/schemas/editorial';
import { moleculeSchema } from '../src/schemas/molecule';
import { safetyTopicSchema } from '../src/schemas/safety';
import { actionSchema, authoredBlendSchema, bookSchema, singleOilSchema } from '../src/schemas/oil';
import { symptomGroupSchema, symptomSchema } from '../src/schemas/symptom';
import { findDuplicates, findSchemaErrors, readRecords } from './contentFiles';

describe.each([
  ['actions.json', actionSchema],
  ['acupoints', authoredAcupointSchema],
  ['articles', authoredArticleSchema],
  ['blends', authoredBlendSchema],
  ['body-systems.json', bodySystemSchema],
  ['books.json', bookSchema],
  ['conditions', conditionSchema],
  ['credits.json', creditSchema],
  ['glossary.json', termSchema],
  ['safety-topics.json', safetyTopicSchema],
  ['molecules.json', moleculeSchema],
  ['oils', singleOilSchema],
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
