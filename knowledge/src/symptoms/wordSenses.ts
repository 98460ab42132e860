import type { Term } from './terms';

/** For each ambiguous stem, its sense by the nearest context stem. */
const SENSES = new Map<string, Map<string, string>>(
  Object.entries({
    mucus: {
      nose: 'snot',
      sinus: 'snot',
      snot: 'snot',
      cough: 'phlegm',
      chest: 'phlegm',
      throat: 'mucus',
      vomit: 'mucus',
      stool: 'mucus',
      diarrhoea: 'mucus',
      period: 'mucus',
    },
    discharg: {
      nose: 'snot',
      sinus: 'snot',
      snot: 'snot',
      vagin: 'leucorrhoea',
      period: 'leucorrhoea',
      eye: 'discharg',
      urin: 'discharg',
    },
    stuff: { cough: 'phlegm', nose: 'snot', vomit: 'stuff' },
    blood: { period: 'period', phlegm: 'blood', stool: 'blood', urin: 'blood', loss: 'blood' },
    bleed: { period: 'period', nose: 'bleed', gum: 'bleed' },
    amount: { period: 'period', cycl: 'period', urin: 'urin', bedwet: 'bedwet' },
    flow: { period: 'period', cycl: 'period', urin: 'flow', milk: 'flow' },
  }).map(([stem, senses]) => [stem, new Map(Object.entries(senses))]),
);

/** Replaces words such as "mucus" with what they mean in this text: nasal mucus or phlegm. */
export function resolveWordSenses(terms: readonly Term[]): Term[] {
  return terms.map((term, index) => {
    const senses = SENSES.get(term.stem);
    if (!senses) return term;
    for (let distance = 1; distance < terms.length; distance++) {
      const stem =
        senses.get(terms[index - distance]?.stem) ??
        senses.get(
          terms[index + distance]?.segmentIndex === term.segmentIndex
            ? terms[index + distance].stem
            : '',
        );
      if (stem) return { ...term, stem };
    }
    return term;
  });
}
