import { articles } from '@fragrant-path/knowledge/library/articles';
import { ARTICLE_TOPICS, type ArticleTopic } from '@fragrant-path/knowledge/taxonomy';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/base/Button';
import { RadioChips } from '../../components/base/Chip';
import { StackScreen } from '../../components/base/Screen';
import { TOPICS } from '../../components/domain/categories';
import { SearchableList } from '../../components/domain/SearchableList';
import { useAppNavigation } from '../../lib/navigation';

const TOPIC_OPTIONS = [
  { value: undefined, label: 'All' },
  ...ARTICLE_TOPICS.map((value) => ({ value, label: TOPICS[value].name })),
];

export function WellnessScreen(): ReactElement {
  const { openScreen } = useAppNavigation();
  const [topic, setTopic] = useState<ArticleTopic>();
  return (
    <StackScreen
      title="Wellness"
      background="surface"
      headerAction={<Button kind="quiet" label="Glossary" onPress={() => openScreen('Glossary')} />}
    >
      <SearchableList
        type="article"
        items={articles.getAll().filter((article) => !topic || article.topic === topic)}
        searchLabel="Search articles"
        emptyHint="Try another word, or set the topic back to All."
      >
        <RadioChips label="Topic" options={TOPIC_OPTIONS} value={topic} onChange={setTopic} />
      </SearchableList>
    </StackScreen>
  );
}
