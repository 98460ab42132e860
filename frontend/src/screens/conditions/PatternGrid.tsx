import { symptoms } from '@fragrant-path/knowledge/library/symptoms';
import type { Pattern } from '@fragrant-path/knowledge/schemas/condition';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { choiceStyles } from '../../components/base/ChoiceCard';
import { Icon } from '../../components/base/Icon';
import { Column, Grid, Row } from '../../components/base/Layout';
import { Touchable } from '../../components/base/Touchable';
import { colors, spacing } from '../../theme/tokens';

interface PatternGridProps {
  patterns: Pattern[];
  selectedId: string | undefined;
  onSelect: (patternId: string) => void;
}

/** A condition's patterns side by side, by their key symptoms. */
export function PatternGrid({ patterns, selectedId, onSelect }: PatternGridProps): ReactElement {
  return (
    <Grid>
      {patterns.map(({ id, name, keySymptoms }) => {
        const labels = keySymptoms.map((symptomId) => symptoms.getById(symptomId).label);
        const isSelected = id === selectedId;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${name}: ${labels.join(', ')}`}
            onPress={() => onSelect(id)}
            style={[choiceStyles.idle, styles.card, isSelected && choiceStyles.selected]}
          >
            <Row gap="xs">
              {isSelected && <Icon name="checkCircle" size={18} />}
              <AppText variant="bodyStrong">{name}</AppText>
            </Row>
            <Column gap="xs">
              {labels.map((label) => (
                <AppText key={label} variant="caption" color="pink" style={styles.keySymptom}>
                  {label}
                </AppText>
              ))}
            </Column>
          </Touchable>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'flex-start', gap: spacing.sm },
  keySymptom: { paddingLeft: spacing.sm - 2, borderLeftWidth: 2, borderLeftColor: colors.pinkMark },
});
