import { bodySystems, conditions } from '@fragrant-path/knowledge/library/conditions';
import type { ReactElement } from 'react';
import { Card, Section } from '../../components/base/Card';
import { Chip, ChipRow } from '../../components/base/Chip';
import { IconWell } from '../../components/base/IconWell';
import { ListRow } from '../../components/base/ListRow';
import { ScrollBody, StackScreen } from '../../components/base/Screen';
import { getSystemIcon } from '../../components/domain/categories';
import { useAppNavigation } from '../../lib/navigation';

export function BodySystemsScreen(): ReactElement {
  const { openScreen } = useAppNavigation();
  const freeConditions = conditions.getAll().filter(({ free }) => free);
  return (
    <StackScreen title="Conditions">
      <ScrollBody>
        <Card title="Everyday complaints" caption="Free for everyone">
          <ChipRow>
            {freeConditions.map(({ id, name }) => (
              <Chip key={id} label={name} onPress={() => openScreen('Condition', { id })} />
            ))}
          </ChipRow>
        </Card>
        <Section title="By body system">
          {bodySystems.getAll().map(({ id, name, description }) => (
            <ListRow
              key={id}
              isCard
              title={name}
              caption={description}
              leading={<IconWell name={getSystemIcon(id)} />}
              onPress={() => openScreen('BodySystem', { id })}
            />
          ))}
        </Section>
      </ScrollBody>
    </StackScreen>
  );
}
