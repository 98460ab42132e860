/** Joins items as "a, b and c". */
export function formatList(items: readonly string[], conjunction: 'and' | 'or' = 'and'): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items[items.length - 1]}`;
}

export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Turns an id such as "large-intestine" into "Large intestine". */
export function formatSlug(slug: string): string {
  return capitalize(slug.replace(/-/g, ' '));
}

export function formatAcupointName({ code, name }: { code: string; name: string }): string {
  return code === name ? name : `${code} ${name}`;
}

export function formatOilPrecautions({
  name,
  precautions,
}: {
  name: string;
  precautions: string[];
}): string {
  return `${name}: ${precautions.join(' ')}`;
}
