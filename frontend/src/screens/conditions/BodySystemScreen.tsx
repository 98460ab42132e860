import { bodySystems, conditions } from '@fragrant-path/knowledge/library/conditions';
import type { ReactElement } from 'react';
import { StackScreen } from '../../components/base/Screen';
import { SearchableList } from '../../components/domain/SearchableList';
import { NotFoundScreen } from '../../components/state/NotFoundScreen';
import type { ScreenProps } from '../../types/routes';

export function BodySystemScreen({ route }: ScreenProps<'BodySystem'>): ReactElement {
  const system = bodySystems.findById(route.params.id);
  if (!system) return <NotFoundScreen />;
  return (
    <StackScreen title={system.name} background="surface">
      <SearchableList
        type="condition"
        items={conditions.getAll().filter(({ systemId }) => systemId === system.id)}
        searchLabel="Search this list"
        emptyHint="It may be under another body system. The Search tab looks through them all."
      />
    </StackScreen>
  );
}
