import { removeDuplicates } from '@fragrant-path/knowledge/arrays';
import { NONE_CHOICE, UNSURE_CHOICE } from '@fragrant-path/knowledge/api/limits';
import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { CheckboxChips } from '../../components/base/Chip';
import { Grid } from '../../components/base/Layout';

const STANDARD_ANSWERS = [NONE_CHOICE, UNSURE_CHOICE];

interface QuickAnswersProps {
  choices: string[];
  selectedChoices: string[];
  onChangeSelection: (choices: string[]) => void;
  isBlocked: boolean;
  onSendAnswer: (answer: string) => void;
}

export function QuickAnswers({
  choices,
  selectedChoices,
  onChangeSelection,
  isBlocked,
  onSendAnswer,
}: QuickAnswersProps): ReactElement {
  const options = removeDuplicates(choices)
    .filter((choice) => !STANDARD_ANSWERS.includes(choice))
    .map((choice) => ({ value: choice, label: choice }));
  return (
    <Card>
      <AppText variant="caption" color="textSecondary">
        Choose all that apply, then send.
      </AppText>
      <CheckboxChips
        label="Quick answers"
        options={options}
        values={selectedChoices}
        onChange={onChangeSelection}
      />
      <Grid>
        {STANDARD_ANSWERS.map((answer) => (
          <Button
            key={answer}
            kind="secondary"
            label={answer}
            isDisabled={isBlocked}
            onPress={() => onSendAnswer(answer)}
          />
        ))}
      </Grid>
    </Card>
  );
}
