import { groupBy, removeDuplicatesBy, sortAscending } from '../arrays';
import { symptoms } from '../library/symptoms';
import { memoize } from '../memoize';
import type { Symptom } from '../schemas/symptom';
import { readTerms } from './terms';

export interface Phrase {
  symptom: Symptom;
  stems: string[];
}

/** A trie over each phrase's stems, rarest first, so that a text leaves few phrases to try. */
interface PhraseNode {
  phrases: Phrase[];
  children: Map<string, PhraseNode>;
}

function createNode(): PhraseNode {
  return { phrases: [], children: new Map() };
}

const getPhraseTrie = memoize(() => {
  const phrases = symptoms.getAll().flatMap((symptom) =>
    symptom.phrases.map((text): Phrase => ({
      symptom,
      stems: readTerms(text).map(({ stem }) => stem),
    })),
  );
  const usesByStem = groupBy(
    phrases.flatMap(({ stems }) => stems),
    (stem) => stem,
  );
  const countUses = (stem: string): number => usesByStem.get(stem)?.length ?? 0;
  const root = createNode();
  // Synonyms reduce many phrases to the same stems.
  for (const phrase of removeDuplicatesBy(phrases, ({ stems }) => stems.join(' '))) {
    let node = root;
    for (const stem of sortAscending(phrase.stems, countUses)) {
      const child = node.children.get(stem) ?? createNode();
      node.children.set(stem, child);
      node = child;
    }
    node.phrases.push(phrase);
  }
  return root;
});

/** Returns the phrases whose stems are all among `stems`. */
export function findPhrases(stems: ReadonlySet<string>): Phrase[] {
  const phrases: Phrase[] = [];
  function visitNode(node: PhraseNode | undefined, stem: string): void {
    if (!node || !stems.has(stem)) return;
    for (const phrase of node.phrases) phrases.push(phrase);
    node.children.forEach(visitNode);
  }
  const { children } = getPhraseTrie();
  for (const stem of stems) visitNode(children.get(stem), stem);
  return phrases;
}
