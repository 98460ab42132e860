import { sortDescending } from '../arrays';
import { acupoints } from '../library/acupoints';
import { memoize } from '../memoize';
import type { AcupointMention } from './types';

const HANZI = /[\u3400-\u9fff]/;
/** Point names that are also everyday words, such as "sun", "uterus" and "moisture". */
const EVERYDAY_WORD =
  /^(?:太阳|子宫|妇科|婦科|水分|安眠|落枕|人中|镇静|鎮靜|归来|天皇|大白|水道|虎口)$/;
const POINT_SUFFIX = '穴';

const getChineseIndex = memoize(() => {
  const idsByName = new Map(
    acupoints
      .getAll()
      .flatMap(({ id, chineseName, aliases }) =>
        [chineseName, ...aliases]
          .filter((name) => HANZI.test(name))
          .map((name) => [name, id] as const),
      ),
  );
  const names = sortDescending([...idsByName.keys()], (name) => name.length);
  return { idsByName, namePattern: new RegExp(names.join('|'), 'g') };
});

/** An everyday word inside a Chinese sentence counts only with the suffix 穴 ("point"). */
export function findChineseMentions(text: string): AcupointMention[] {
  const { idsByName, namePattern } = getChineseIndex();
  return [...text.matchAll(namePattern)].flatMap(({ 0: name, index: start }) => {
    const end = start + name.length;
    const acupointId = idsByName.get(name);
    const isEverydayWord =
      EVERYDAY_WORD.test(name) &&
      text.charAt(end) !== POINT_SUFFIX &&
      HANZI.test(text.charAt(start - 1) + text.charAt(end));
    return acupointId && !isEverydayWord ? [{ acupointId, start, end }] : [];
  });
}
