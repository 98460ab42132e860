import { readMessage } from '../src/redFlags/readMessage';
import {
  BIAS_FEATURE,
  computeRiskScore,
  isHighRisk,
  listFeatures,
} from '../src/redFlags/riskScore';

describe('listFeatures', () => {
  test('lists stems and affirmed concepts', () => {
    expect(listFeatures(readMessage('wheezing'))).toEqual(
      expect.arrayContaining(['wheez', '@wheeze']),
    );
  });

  test('marks a negated word and omits its concept', () => {
    expect(listFeatures(readMessage('no wheezing'))).toEqual(['no', '!wheez']);
  });
});

describe('computeRiskScore', () => {
  test('adds the known weights to the bias', () => {
    const weights = new Map([
      [BIAS_FEATURE, -2],
      ['chest', 3],
    ]);
    expect(computeRiskScore(['chest', 'unknown'], weights)).toBe(1);
  });

  test('does not grow with the length of a long message', () => {
    const features = Array.from({ length: 120 }, (_, index) => `word${index}`);
    const weights = new Map(features.map((feature) => [feature, 0.1]));
    expect(computeRiskScore(features, weights)).toBeCloseTo(
      computeRiskScore(features.slice(0, 60), weights),
    );
  });
});

describe('isHighRisk', () => {
  test('is true for a bystander’s account of a collapse', () => {
    expect(isHighRisk(readMessage('he suddenly went grey and now he wont answer me'))).toBe(true);
  });

  test('is false for fewer than five words', () => {
    expect(isHighRisk(readMessage('suddenly went grey'))).toBe(false);
  });
});
