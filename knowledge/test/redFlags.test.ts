import fc from 'fast-check';
import { findRedFlags } from '../src/redFlags/findRedFlags';
import messages from './fixtures/redFlagMessages.json';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 200 };
const urgentMessages = Object.values(messages.urgent).flat();
// Any added word shifts the risk score, so only rule matches are invariant under added text.
const ruleMessages = urgentMessages.filter((text) => !messages.urgent.indirect.includes(text));

function findAffirmedKinds(text) {
  return findRedFlags(text)
    .filter((flag) => !flag.denied)
    .map((flag) => flag.kind);
}

describe('findRedFlags', () => {
  test.each(Object.entries(messages.urgent))('flags every %s message', (_, texts) => {
    expect(texts.filter((text) => findAffirmedKinds(text).length === 0)).toEqual([]);
  });

  test('flags no routine message', () => {
    expect(messages.routine.filter((text) => findAffirmedKinds(text).length > 0)).toEqual([]);
  });

  test.each([
    ['chest pain', 'heart'],
    ['can’t breathe', 'breathing'],
    ['fainting', 'fainting'],
  ])('flags the bare phrase "%s"', (text, kind) => {
    expect(findRedFlags(text)).toEqual([{ kind, denied: false }]);
  });

  test.each([
    ['a cold with no chest pain', 'heart'],
    ['no fever, chest pain or wheezing', 'heart'],
    ['at night I can’t breathe through my nose', 'breathing'],
    ['can clary sage cause fainting?', 'fainting'],
  ])('marks "%s" as denied', (text, kind) => {
    expect(findRedFlags(text)).toEqual([{ kind, denied: true }]);
  });

  test.each([
    ['toddler drank camphor oil and is having a seizure', 'oil-swallowed'],
    ['stung by a wasp and I can’t breathe', 'anaphylaxis'],
    ['my cat licked up spilt tea tree oil', 'pet-poisoning'],
    ['no chest pain but I fainted', 'fainting'],
    ['clove oil splashed in my eye', 'oil-in-eye'],
  ])('puts the most useful advice first for "%s"', (text, kind) => {
    expect(findRedFlags(text)[0]).toEqual({ kind, denied: false });
  });

  test('gives general advice for an emergency that only the risk score catches', () => {
    expect(findAffirmedKinds('nan is puffing like a train just sat in her chair')).toEqual([
      'very-unwell',
    ]);
  });

  test('ignores case, spacing and the form of apostrophes', () => {
    const transforms = [
      (text) => text.toUpperCase(),
      (text) => `  ${text.replaceAll(' ', ' \u00a0')} `,
      (text) => text.replaceAll("'", '’'),
    ];
    fc.assert(
      fc.property(
        fc.constantFrom(...urgentMessages, ...messages.routine),
        fc.constantFrom(...transforms),
        (text, transform) => {
          expect(findRedFlags(transform(text))).toEqual(findRedFlags(text));
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('keeps an emergency flagged after an unrelated denial', () => {
    const denials = [
      'No chest pain. ',
      'no rash, ',
      'not fainted but ',
      'I can’t breathe through my nose. ',
    ];
    fc.assert(
      fc.property(fc.constantFrom(...denials), fc.constantFrom(...ruleMessages), (denial, text) => {
        expect(findAffirmedKinds(denial + text)).not.toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('keeps an emergency flagged when a remark about oils follows it', () => {
    const remarks = [
      ' is lavender safe',
      ' what is the best oil',
      '. Can I use peppermint?',
      '. I usually use lavender',
    ];
    fc.assert(
      fc.property(fc.constantFrom(...ruleMessages), fc.constantFrom(...remarks), (text, remark) => {
        expect(findAffirmedKinds(text + remark)).not.toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('returns each kind at most once for any text', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'binary' }),
        fc.constantFrom(...urgentMessages),
        (noise, text) => {
          const kinds = findRedFlags(`${text} ${noise} ${text}`).map((flag) => flag.kind);
          expect(kinds).toEqual([...new Set(kinds)]);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
