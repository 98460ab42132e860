import { constitutions } from '@fragrant-path/knowledge/library/constitutions';
import type { ReactElement } from 'react';
import { ScrollBody, StackScreen } from '../../components/base/Screen';
import { ProtocolCard } from '../../components/domain/protocol/ProtocolCard';
import { NotFoundScreen } from '../../components/state/NotFoundScreen';
import type { ScreenProps } from '../../types/routes';
import { ConstitutionGuidance } from './ConstitutionGuidance';

export function ConstitutionScreen({ route }: ScreenProps<'Constitution'>): ReactElement {
  const constitution = constitutions.findById(route.params.id);
  if (!constitution) return <NotFoundScreen />;
  return (
    <StackScreen title={constitution.name}>
      <ScrollBody>
        <ConstitutionGuidance
          constitution={constitution}
          protocolCard={<ProtocolCard protocol={constitution.protocol} />}
        />
      </ScrollBody>
    </StackScreen>
  );
}
