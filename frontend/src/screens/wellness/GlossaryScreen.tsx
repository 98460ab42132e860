import { terms } from '@fragrant-path/knowledge/library/articles';
import type { ReactElement } from 'react';
import { StackScreen } from '../../components/base/Screen';
import { SearchableList } from '../../components/domain/SearchableList';

export function GlossaryScreen(): ReactElement {
  return (
    <StackScreen title="Glossary" background="surface">
      <SearchableList
        type="term"
        items={terms.getAll()}
        searchLabel="Search terms"
        emptyHint="Try the English word or its pinyin, such as qi or dampness."
      />
    </StackScreen>
  );
}
