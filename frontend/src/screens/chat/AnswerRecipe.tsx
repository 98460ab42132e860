import { patterns } from '@fragrant-path/knowledge/library/conditions';
import { blends } from '@fragrant-path/knowledge/library/oils';
import type { StatedProfile } from '@fragrant-path/knowledge/people/extractStatedProfile';
import { getBlendProtocol } from '@fragrant-path/knowledge/recipes/ingredients';
import type { ReactElement } from 'react';
import { Disclosure } from '../../components/base/Disclosure';
import { Column } from '../../components/base/Layout';
import { DoctorAdvice } from '../../components/domain/DoctorAdvice';
import { ProtocolCard } from '../../components/domain/protocol/ProtocolCard';
import type { Message } from '../../types/history';

interface AnswerRecipeProps {
  message: Message;
  statedProfile: StatedProfile;
  isLatest: boolean;
}

export function AnswerRecipe({
  message,
  statedProfile,
  isLatest,
}: AnswerRecipeProps): ReactElement | null {
  const pattern = patterns.findById(message.patternId ?? '');
  const blend = blends.findById(message.blendId ?? '');
  const recipe = pattern ?? (blend && { name: blend.name, protocol: getBlendProtocol(blend) });
  if (!recipe) return null;
  return (
    <Disclosure title={`Recipe: ${recipe.name}`} isInitiallyExpanded={isLatest}>
      <Column gap="md">
        {pattern && (
          <DoctorAdvice
            seeDoctor={pattern.condition.seeDoctor}
            medicineNote={pattern.condition.medicineNote}
          />
        )}
        <ProtocolCard
          protocol={recipe.protocol}
          context={{ condition: pattern?.condition, stated: statedProfile }}
        />
      </Column>
    </Disclosure>
  );
}
