import { formatAcupointName } from '@fragrant-path/knowledge/formatting';
import { acupoints } from '@fragrant-path/knowledge/library/acupoints';
import { patterns } from '@fragrant-path/knowledge/library/conditions';
import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { BelowFold } from '../../components/base/BelowFold';
import { IconButton } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { Column, Row } from '../../components/base/Layout';
import { ScrollBody, StackScreen } from '../../components/base/Screen';
import { TextList } from '../../components/base/TextList';
import { AcupointFigure } from '../../components/chart/atlas/AcupointFigure';
import { FavouriteButton } from '../../components/domain/FavouriteButton';
import { GlossaryText } from '../../components/domain/LinkedText';
import { NoteEditor } from '../../components/domain/NoteEditor';
import { PersonPicker } from '../../components/domain/PersonPicker';
import { RelatedPatterns } from '../../components/domain/PatternLinks';
import { SuitabilityVerdict } from '../../components/domain/SuitabilityVerdict';
import { NotFoundScreen } from '../../components/state/NotFoundScreen';
import { useAppNavigation } from '../../lib/navigation';
import type { ScreenProps } from '../../types/routes';
import { formatChannel } from './channelNames';

const GENERAL_CAUTION = 'Never press broken, swollen or inflamed skin.';

export function AcupointScreen({ route }: ScreenProps<'Acupoint'>): ReactElement {
  const { id } = route.params;
  const { openScreen } = useAppNavigation();
  const acupoint = acupoints.findById(id);
  if (!acupoint) return <NotFoundScreen />;
  return (
    <StackScreen
      title={formatAcupointName(acupoint)}
      headerAction={<FavouriteButton targetType="acupoint" targetId={id} />}
    >
      <ScrollBody automaticallyAdjustKeyboardInsets>
        <Card>
          <Row>
            <Column isFlexible>
              <AppText variant="cardTitle">{`${acupoint.chineseName} ${acupoint.pinyin}`}</AppText>
              <AppText
                variant="caption"
                color="textSecondary"
              >{`${acupoint.englishName} · ${formatChannel(acupoint.channel)}`}</AppText>
            </Column>
            <IconButton
              icon="expand"
              color="accent"
              label="Enlarge picture"
              onPress={() => openScreen('AcupointZoom', { id })}
            />
          </Row>
          <AcupointFigure acupointId={id} />
          <SuitabilityVerdict item={acupoint} />
          <TextList items={[...acupoint.cautions, GENERAL_CAUTION]} />
          <PersonPicker />
        </Card>
        <BelowFold>
          <Card title="How to find it">
            <GlossaryText variant="bodyStrong" text={acupoint.location} />
            <TextList items={acupoint.findingSteps} isOrdered />
            {acupoint.locationNote !== undefined && (
              <AppText variant="caption" color="textSecondary">
                {acupoint.locationNote}
              </AppText>
            )}
          </Card>
          <Card title="How to press it">
            <AppText>{acupoint.howToPress}</AppText>
          </Card>
          <Card title="Traditional uses">
            <TextList items={acupoint.uses} />
          </Card>
          {acupoint.patternIds.length > 0 && (
            <Card title="Linked patterns">
              <RelatedPatterns patterns={acupoint.patternIds.map(patterns.getById)} />
            </Card>
          )}
          <NoteEditor targetType="acupoint" targetId={id} />
        </BelowFold>
      </ScrollBody>
    </StackScreen>
  );
}
