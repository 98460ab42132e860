import type { Entitlement } from '@fragrant-path/knowledge/taxonomy';
import type { ReactElement } from 'react';
import { Card } from '../../components/base/Card';
import { Icon } from '../../components/base/Icon';
import { IconWell } from '../../components/base/IconWell';
import { Column } from '../../components/base/Layout';
import { ListRow } from '../../components/base/ListRow';
import { ScrollBody, TabScreen } from '../../components/base/Screen';
import { SegmentedControl } from '../../components/base/SegmentedControl';
import { RestoreButton } from '../../components/domain/RestoreButton';
import { useAppNavigation } from '../../lib/navigation';
import { useAccessStore } from '../../store/entitlementStore';
import { useActivePerson } from '../../store/personStore';
import { updateSettings, useSettingsStore } from '../../store/settingsStore';
import { TEXT_SCALES } from '../../types/settings';
import { DataCard } from './DataCard';
import { legalPages } from './legalPages';

const ENTITLEMENT_LABELS: Record<Entitlement, string> = {
  none: 'Free content only',
  trial: 'Free trial',
  active: 'Active',
  expired: 'Expired',
};

const TEXT_SCALE_OPTIONS = TEXT_SCALES.map((value, index) => {
  const label = `A${'+'.repeat(index)}`;
  return { value, label, accessibleName: `${label}, ${Math.round(value * 100)}%` };
});

export function SettingsScreen(): ReactElement {
  const { openScreen } = useAppNavigation();
  const textScale = useSettingsStore((settings) => settings.textScale);
  const entitlement = useAccessStore((access) => access.entitlement);
  const person = useActivePerson();
  return (
    <TabScreen title="Settings" caption="No account. Your records stay on this device.">
      <ScrollBody>
        <Card title="Text size">
          <SegmentedControl
            label="Text size"
            options={TEXT_SCALE_OPTIONS}
            value={textScale}
            onChange={(value) => updateSettings({ textScale: value })}
          />
        </Card>
        <Card>
          <Column>
            <ListRow
              leading={<IconWell name="person" />}
              title="Who is this for?"
              caption={person?.name ?? 'Healthy adult'}
              onPress={() => openScreen('Household')}
            />
            <ListRow
              leading={<IconWell name="bottle" />}
              title="My oils"
              caption="The oils on your shelf"
              onPress={() => openScreen('Shelf')}
            />
            <ListRow
              leading={<IconWell name="sparkle" />}
              title="Subscription"
              caption={ENTITLEMENT_LABELS[entitlement]}
              onPress={() => openScreen('Paywall')}
            />
          </Column>
          <RestoreButton />
        </Card>
        <Card>
          <Column>
            <ListRow
              leading={<Icon name="shield" />}
              title="Safety and first aid"
              onPress={() => openScreen('Safety')}
            />
            <ListRow
              leading={<Icon name="book" />}
              title="Glossary"
              onPress={() => openScreen('Glossary')}
            />
            <ListRow
              leading={<Icon name="info" />}
              title="About this content"
              onPress={() => openScreen('About')}
            />
            {legalPages.getAll().map(({ id, title }) => (
              <ListRow
                key={id}
                leading={<Icon name="document" />}
                title={title}
                onPress={() => openScreen('Legal', { id })}
              />
            ))}
          </Column>
        </Card>
        <DataCard />
      </ScrollBody>
    </TabScreen>
  );
}
