import type { AiTool } from '@fragrant-path/knowledge/api/contract';
import type { ReactElement } from 'react';
import { useServices } from '../../api/services';
import { AppText } from '../../components/base/AppText';
import { Banner } from '../../components/base/Banner';
import { Card } from '../../components/base/Card';
import { Chip, ChipRow } from '../../components/base/Chip';

const INTROS: Record<AiTool, { title: string; message: string; starters: string[] }> = {
  chat: {
    title: 'What would you like to know?',
    message: 'Ask about oils, conditions, points, safety or TCM theory.',
    starters: [
      'Which oils help with sleep?',
      'Is peppermint safe for a 4-year-old?',
      'Where is LI4?',
      'What is dampness?',
      'Does lavender really work for anxiety?',
    ],
  },
  pattern: {
    title: 'How are you feeling?',
    message:
      'Describe your main complaint and anything else you have noticed. After two to six questions we suggest the TCM pattern that fits best.',
    starters: [
      'I get headaches when I’m stressed',
      'I can’t sleep and feel hot at night',
      'My stomach aches after cold drinks',
    ],
  },
};

export function ConversationIntro({
  tool,
  onSelectStarter,
}: {
  tool: AiTool;
  onSelectStarter: (text: string) => void;
}): ReactElement {
  const { title, message, starters } = INTROS[tool];
  return (
    <Card title={title}>
      <AppText color="textSecondary">{message}</AppText>
      <ChipRow>
        {starters.map((starter) => (
          <Chip key={starter} label={starter} onPress={() => onSelectStarter(starter)} />
        ))}
      </ChipRow>
    </Card>
  );
}

export function ConsentNotice(): ReactElement {
  const { modelProviderName } = useServices();
  const provider = modelProviderName
    ? `${modelProviderName}, an AI model provider`
    : 'a third-party AI model';
  return (
    <Banner
      tone="info"
      title="Before you send"
      message={`What you type in this conversation goes to the Fragrant Path server, which may pass it to ${provider}. No name, identifier or household profile goes with it, and our server keeps nothing.`}
    />
  );
}
