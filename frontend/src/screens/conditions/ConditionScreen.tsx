import { conditions } from '@fragrant-path/knowledge/library/conditions';
import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { BelowFold } from '../../components/base/BelowFold';
import { Section } from '../../components/base/Card';
import { Column } from '../../components/base/Layout';
import { ScrollBody, StackScreen } from '../../components/base/Screen';
import { useScrollToSection } from '../../components/base/useScrollToSection';
import { DoctorAdvice } from '../../components/domain/DoctorAdvice';
import { FavouriteButton } from '../../components/domain/FavouriteButton';
import { GlossaryText } from '../../components/domain/LinkedText';
import { NoteEditor } from '../../components/domain/NoteEditor';
import { ProtocolCard } from '../../components/domain/protocol/ProtocolCard';
import { NotFoundScreen } from '../../components/state/NotFoundScreen';
import type { ScreenProps } from '../../types/routes';
import { PatternDetail } from './PatternDetail';
import { PatternGrid } from './PatternGrid';

export function ConditionScreen({ route, navigation }: ScreenProps<'Condition'>): ReactElement {
  const { id, patternId } = route.params;
  const { scrollRef, onSectionLayout } = useScrollToSection(patternId);
  const condition = conditions.findById(id);
  if (!condition) return <NotFoundScreen />;

  const pattern = condition.patterns.find((candidate) => candidate.id === patternId);
  return (
    <StackScreen
      title={condition.name}
      headerAction={<FavouriteButton targetType="condition" targetId={id} />}
    >
      <ScrollBody automaticallyAdjustKeyboardInsets ref={scrollRef}>
        <Column gap="xs">
          <AppText
            variant="captionStrong"
            color="accent"
          >{`${condition.medicalName} · ${condition.chineseName} ${condition.pinyin}`}</AppText>
          <GlossaryText text={condition.summary} />
        </Column>
        <Section
          title="Which pattern fits best?"
          caption="Compare the key symptoms, then tap one for its protocol"
        >
          <PatternGrid
            patterns={condition.patterns}
            selectedId={patternId}
            onSelect={(selectedId) => navigation.setParams({ patternId: selectedId })}
          />
        </Section>
        <Column key={patternId} gap="lg" onLayout={onSectionLayout}>
          {pattern && <PatternDetail pattern={pattern} />}
          <DoctorAdvice seeDoctor={condition.seeDoctor} medicineNote={condition.medicineNote} />
          {pattern && (
            <BelowFold>
              <ProtocolCard protocol={pattern.protocol} context={{ condition }} />
            </BelowFold>
          )}
        </Column>
        <NoteEditor targetType="condition" targetId={id} />
      </ScrollBody>
    </StackScreen>
  );
}
