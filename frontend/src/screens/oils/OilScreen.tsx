import { actions, oils } from '@fragrant-path/knowledge/library/oils';
import { getBlendProtocol } from '@fragrant-path/knowledge/recipes/ingredients';
import { capitalize, formatCount } from '@fragrant-path/knowledge/formatting';
import type { Blend, Oil } from '@fragrant-path/knowledge/schemas/oil';
import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { BelowFold } from '../../components/base/BelowFold';
import { Card } from '../../components/base/Card';
import { Column } from '../../components/base/Layout';
import { ScrollBody, StackScreen } from '../../components/base/Screen';
import { ContentRow } from '../../components/domain/ContentRow';
import { FavouriteButton } from '../../components/domain/FavouriteButton';
import { GlossaryText } from '../../components/domain/LinkedText';
import { NoteEditor } from '../../components/domain/NoteEditor';
import { ProtocolCard } from '../../components/domain/protocol/ProtocolCard';
import { NotFoundScreen } from '../../components/state/NotFoundScreen';
import type { ScreenProps } from '../../types/routes';
import { OilCitations } from './OilCitations';
import { OilComposition } from './OilComposition';
import { OilOverview } from './OilOverview';
import { OilSafety } from './OilSafety';
import { OilUses } from './OilUses';

function OilEffects({ oil }: { oil: Oil }): ReactElement {
  return (
    <Card title="Effects" caption="Traditional use, not proof that it treats anything">
      {oil.effects.map(({ actionId, meaning }) => (
        <Column key={actionId}>
          <AppText variant="bodyStrong">{`${actions.getById(actionId).name} · ${actions.getById(actionId).chineseName}`}</AppText>
          <GlossaryText color="textSecondary" text={meaning} />
        </Column>
      ))}
    </Card>
  );
}

function BlendOils({ blend }: { blend: Blend }): ReactElement {
  return (
    <Card title="Oils in this blend" caption={blend.principle}>
      <Column>
        {blend.ingredients.map(({ oilId, role, parts, reason }) => (
          <ContentRow
            key={oilId}
            type="oil"
            id={oilId}
            caption={`${capitalize(role)}, ${formatCount(parts, 'part')}. ${reason}`}
          />
        ))}
      </Column>
    </Card>
  );
}

export function OilScreen({ route }: ScreenProps<'Oil'>): ReactElement {
  const oil = oils.findById(route.params.id);
  if (!oil) return <NotFoundScreen />;
  return (
    <StackScreen
      title={oil.name}
      headerAction={<FavouriteButton targetType="oil" targetId={oil.id} />}
    >
      <ScrollBody automaticallyAdjustKeyboardInsets>
        <OilOverview oil={oil} />
        <OilSafety oil={oil} />
        <BelowFold>
          <OilEffects oil={oil} />
          {oil.kind === 'blend' && <BlendOils blend={oil} />}
          {oil.kind === 'blend' && <ProtocolCard title="Recipe" protocol={getBlendProtocol(oil)} />}
          <OilComposition oil={oil} />
          {oil.kind === 'single' && <OilCitations oil={oil} />}
          {oil.kind === 'single' && <OilUses oil={oil} />}
          <NoteEditor targetType="oil" targetId={oil.id} />
        </BelowFold>
      </ScrollBody>
    </StackScreen>
  );
}
