import { describeAttribution } from '../src/library/editorial';
import { editorialSchema } from '../src/schemas/editorial';
import { findSchemaErrors } from './contentFiles';

const physician = { name: 'Test Physician', credentials: 'Test Credential' };

test('editorial.json matches its schema', () => {
  expect(findSchemaErrors('editorial.json', editorialSchema)).toEqual([]);
});

test('a named physician without a recorded review is not presented as a reviewer', () => {
  expect(describeAttribution({ team: null, physician, reviews: [] })).toEqual([
    expect.stringContaining('awaits clinical review'),
  ]);
});

test('a recorded review is attributed with its scope and date', () => {
  const reviews = [{ scope: 'Oil profiles', reviewedOn: '2027-01-02' }];
  expect(describeAttribution({ team: 'Test Team', physician, reviews })).toEqual([
    expect.stringContaining('Test Team and Test Physician, Test Credential'),
    'Reviewed on 2027-01-02: Oil profiles.',
  ]);
});
