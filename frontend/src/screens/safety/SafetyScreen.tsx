import { safetyTopics } from '@fragrant-path/knowledge/library/safetyTopics';
import {
  AGE_LIMITS,
  DROPS_PER_ML,
  PREGNANCY_MAX_PCT,
} from '@fragrant-path/knowledge/recipes/limits';
import type { SafetyTopic } from '@fragrant-path/knowledge/schemas/safety';
import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { BelowFold } from '../../components/base/BelowFold';
import { Card } from '../../components/base/Card';
import { IconWell } from '../../components/base/IconWell';
import { ListRow } from '../../components/base/ListRow';
import { ScrollBody, StackScreen } from '../../components/base/Screen';
import { LabelledValue, TextList } from '../../components/base/TextList';
import { SourceLinks } from '../../components/domain/SourceLinks';
import { useAppNavigation } from '../../lib/navigation';
import { describeDilutionLimit } from '../../lib/oilSafetyText';

const DILUTION_ROWS = [...AGE_LIMITS, { label: 'In pregnancy', maxPct: PREGNANCY_MAX_PCT }];
const DILUTION_SOURCE_IDS = ['thrive', 'caressential', 'feiner'];

function renderTopic({ id, title, isFirstAid, items, sourceIds }: SafetyTopic): ReactElement {
  return (
    <Card key={id} title={title} caption={isFirstAid ? 'First aid' : undefined}>
      <TextList items={items} />
      {sourceIds.length > 0 ? (
        <SourceLinks sourceIds={sourceIds} />
      ) : (
        <AppText variant="caption" color="textSecondary">
          Our own precautions.
        </AppText>
      )}
    </Card>
  );
}

export function SafetyScreen(): ReactElement {
  const { openScreen } = useAppNavigation();
  const topics = safetyTopics.getAll();
  return (
    <StackScreen title="Safety and first aid">
      <ScrollBody>
        <ListRow
          isCard
          title="Every oil’s cautions"
          caption="Free to read, locked oils included"
          leading={<IconWell name="shield" />}
          onPress={() => openScreen('OilCautions')}
        />
        {topics.filter(({ isFirstAid }) => isFirstAid).map(renderTopic)}
        <BelowFold>
          <Card
            title="Dilution by age"
            caption={`For all oils together, at ${DROPS_PER_ML} drops per ml. Many oils have a lower limit of their own. For children we use the published recommended figures, not the higher maximums.`}
          >
            {DILUTION_ROWS.map(({ label, maxPct }) => (
              <LabelledValue key={label} label={label}>
                {describeDilutionLimit(maxPct)}
              </LabelledValue>
            ))}
            <AppText variant="caption" color="textSecondary">
              The amounts we give for baths, compresses and inhaling are our own cautious figures.
            </AppText>
            <SourceLinks sourceIds={DILUTION_SOURCE_IDS} />
          </Card>
          {topics.filter(({ isFirstAid }) => !isFirstAid).map(renderTopic)}
        </BelowFold>
      </ScrollBody>
    </StackScreen>
  );
}
