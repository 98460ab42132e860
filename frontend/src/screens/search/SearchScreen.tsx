import { search } from '@fragrant-path/knowledge/search/search';
import { useMemo, useState, type ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Chip, ChipRow } from '../../components/base/Chip';
import { Column } from '../../components/base/Layout';
import { TabScreen } from '../../components/base/Screen';
import { SearchResults } from '../../components/domain/SearchableList';

const EXAMPLE_QUERIES = [
  'Lavender',
  'Can’t sleep',
  'LI4',
  'Period cramps',
  'Gua Sha',
  'Dang gui',
  'Dampness',
];

export function SearchScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const isBlank = query.trim() === '';
  const references = useMemo(() => (isBlank ? [] : search(query)), [isBlank, query]);
  return (
    <TabScreen
      title="Search"
      caption="Oils, conditions, points, articles and terms"
      background="surface"
    >
      <SearchResults
        searchLabel="Search everything"
        query={query}
        onChangeQuery={setQuery}
        references={references}
        isEmptyStateHidden={isBlank}
        emptyHint="Try fewer words: an oil’s name, a complaint such as “headache”, or a point’s code such as LI4."
      >
        {isBlank && (
          <Column>
            <AppText variant="caption" color="textSecondary">
              English, Latin, pinyin and Chinese all work. Try:
            </AppText>
            <ChipRow>
              {EXAMPLE_QUERIES.map((example) => (
                <Chip key={example} label={example} onPress={() => setQuery(example)} />
              ))}
            </ChipRow>
          </Column>
        )}
      </SearchResults>
    </TabScreen>
  );
}
