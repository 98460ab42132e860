const URL_PREFIXES = new Map([
  ['PMID', 'https://pubmed.ncbi.nlm.nih.gov/'],
  ['PMCID', 'https://pmc.ncbi.nlm.nih.gov/articles/'],
  ['DOI', 'https://doi.org/'],
]);

/** Returns the URL of a paper's "<scheme>:<id>" reference. A reply can never choose the host. */
export function getCitationUrl(ref: string): string | undefined {
  const [scheme, ...idParts] = ref.split(':');
  const prefix = URL_PREFIXES.get(scheme);
  return prefix && prefix + idParts.join(':').split('/').map(encodeURIComponent).join('/');
}
