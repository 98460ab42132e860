import { authoredAcupointSchema } from '../src/schemas/acupoint';
import { authoredArticleSchema, termSchema } from '../src/schemas/article';
import { sourceSchema } from '../src/schemas/common';
import { bodySystemSchema, conditionSchema } from '../src/schemas/condition';
import { moleculeSchema } from '../src/schemas/molecule';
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
  ['glossary.json', termSchema],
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
