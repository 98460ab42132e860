import { MAX_QUERY_LENGTH, search } from '@fragrant-path/knowledge/search/search';
import type { ContentReference, ContentType } from '@fragrant-path/knowledge/taxonomy';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ItemList } from '../base/ItemList';
import { SearchField } from '../base/TextField';
import { StatusMessage } from '../state/StatusMessage';
import { ContentRow } from './ContentRow';
import { RedFlagBanner } from './UrgentBanner';

interface SearchResultsProps {
  searchLabel: string;
  query: string;
  onChangeQuery: (query: string) => void;
  references: ContentReference[];
  /** What to try when nothing matches. */
  emptyHint: string;
  renderRow?: (reference: ContentReference) => ReactElement;
  /** Filters or suggestions below the search field. */
  children?: ReactNode;
  isEmptyStateHidden?: boolean;
}

function renderContentRow({ type, id }: ContentReference): ReactElement {
  return <ContentRow type={type} id={id} />;
}

export function SearchResults({
  searchLabel,
  query,
  onChangeQuery,
  references,
  emptyHint,
  renderRow = renderContentRow,
  children,
  isEmptyStateHidden,
}: SearchResultsProps): ReactElement {
  const emptyMessage =
    query.length > MAX_QUERY_LENGTH
      ? `Search with at most ${MAX_QUERY_LENGTH} characters.`
      : emptyHint;
  return (
    <ItemList
      data={references}
      keyExtractor={({ type, id }) => `${type}:${id}`}
      renderItem={({ item }) => renderRow(item)}
      header={
        <>
          <SearchField label={searchLabel} value={query} onChangeText={onChangeQuery} />
          <RedFlagBanner text={query} />
          {children}
        </>
      }
      ListEmptyComponent={
        isEmptyStateHidden ? null : (
          <StatusMessage icon="search" title="Nothing found" message={emptyMessage} />
        )
      }
    />
  );
}

interface SearchableListProps extends Pick<
  SearchResultsProps,
  'searchLabel' | 'emptyHint' | 'renderRow' | 'children'
> {
  type: ContentType;
  /** The records that pass the screen's filters, in browsing order. */
  items: { id: string }[];
}

/** A list of one content type that narrows and ranks as the user types. */
export function SearchableList({
  type,
  items,
  ...resultsProps
}: SearchableListProps): ReactElement {
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => (query.trim() === '' ? undefined : search(query, type)),
    [query, type],
  );
  const itemIds = items.map(({ id }) => id);
  const references = matches
    ? matches.filter(({ id }) => itemIds.includes(id))
    : itemIds.map((id) => ({ type, id }));
  return (
    <SearchResults
      {...resultsProps}
      query={query}
      onChangeQuery={setQuery}
      references={references}
    />
  );
}
