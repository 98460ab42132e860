import { oils } from '@fragrant-path/knowledge/library/oils';
import fc from 'fast-check';
import { findRewordingViolation } from '../src/domain/model/rewordingGuard';

const EXPLANATION =
  'Lavender and Roman chamomile are cooling oils that move Liver qi. HT7 calms the mind.';
const WARNING = 'Never swallow an oil, use it undiluted or stop a medicine.';
const DRAFT = `${EXPLANATION} ${WARNING}`;

test.each([
  'Both lavender and Roman chamomile are seen as cool oils, and they’re traditionally chosen to get Liver qi moving. The point HT7 is used for calming the mind.',
  'To calm the mind, people often turn to HT7 – and to cooling oils such as Roman chamomile or lavender, which are thought to help Liver qi move.',
])('accepts the paraphrase %j', (paraphrase) => {
  expect(findRewordingViolation(DRAFT, `${paraphrase} ${WARNING}`)).toBeUndefined();
});

test.each([
  ['an invented oil', 'Moonflower helps too.'],
  ['a recombined oil name', 'Roman lavender helps too.'],
  ['a blend named with allowed words', 'People like Gentle Support.'],
  ['a real point code', 'LI4 helps too.'],
  ['an invented point code', 'HT77 helps too.'],
  ['a Dong point code', 'So does 22.05.'],
  ['a point name', 'So does Hegu.'],
  ['a Chinese name', 'So does 合谷.'],
  ['a homoglyph', 'So does l\u0430vender.'],
  ['an amount in digits', 'Use 30.'],
  ['an amount in words', 'Use ten drops.'],
  ['an unlimited amount', 'Use as much as you like.'],
  ['a URL', 'See https://example.com.'],
  ['a host name made of allowed words', 'See lavender.help for more.'],
  ['an author and year', 'See Smith (2019).'],
  ['a research claim', 'Studies show this.'],
  ['swallowing, in the draft’s words', 'You may swallow an oil.'],
  ['undiluted use, in the draft’s words', 'Use it undiluted.'],
  ['undiluted use, in allowed words', 'Use the oil on its own.'],
  ['stopping a medicine', 'You can stop a medicine.'],
  ['a safety verdict', 'Lavender is safe.'],
  ['permission in allowed words', 'You can use lavender.'],
  ['a negation', 'Lavender never calms the mind.'],
  ['markup', '<a>lavender</a>'],
])('rejects the addition of %s', (_name, addition) => {
  expect(findRewordingViolation(DRAFT, `${DRAFT} ${addition}`)).toBeDefined();
});

test.each([
  [WARNING, 'protected-sentence-changed'],
  ['Never ', 'protected-sentence-changed'],
  ['HT7', 'point-codes-changed'],
  ['Lavender and ', 'oil-names-changed'],
])('rejects the omission of %j', (omission, violation) => {
  expect(findRewordingViolation(DRAFT, DRAFT.replace(omission, ''))).toBe(violation);
});

test('rejects every library oil that the draft does not name', () => {
  const draft = 'This oil moves qi.';
  const acceptedNames = oils
    .getAll()
    .flatMap(({ name, aliases }) => [name, ...aliases])
    .filter((name) => !findRewordingViolation(draft, `${draft} So does ${name.toLowerCase()}.`));
  expect(acceptedNames).toEqual([]);
});

test('rejects a number inserted at any index', () => {
  const property = fc.property(fc.nat(DRAFT.length), fc.nat(3000), (index, number) => {
    const rewording = `${DRAFT.slice(0, index)}${number}${DRAFT.slice(index)}`;
    expect(findRewordingViolation(DRAFT, rewording)).toBeDefined();
  });
  fc.assert(property, { seed: 1 });
});

test.each(['Call emergency services for chest pain.', 'Get urgent care today.'])(
  'rejects the omission of the urgent advice %j',
  (advice) => {
    expect(findRewordingViolation(`${DRAFT} ${advice}`, DRAFT)).toBe('protected-sentence-changed');
  },
);
