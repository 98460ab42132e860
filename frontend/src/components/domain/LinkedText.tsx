import { findTermMentions } from '@fragrant-path/knowledge/mentions/findTermMentions';
import type { Mention } from '@fragrant-path/knowledge/mentions/types';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { AppText, InlineLink, type AppTextProps } from '../base/AppText';
import { useOpenContent } from './contentLinks';

interface LinkedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  /** In text order, without overlaps. */
  mentions: Mention[];
}

export function LinkedText({ text, mentions, ...textProps }: LinkedTextProps): ReactElement {
  const openContent = useOpenContent();
  const parts: ReactNode[] = [];
  let offset = 0;
  for (const mention of mentions) {
    parts.push(
      text.slice(offset, mention.start),
      <InlineLink key={mention.start} onPress={() => openContent(mention)}>
        {text.slice(mention.start, mention.end)}
      </InlineLink>,
    );
    offset = mention.end;
  }
  return <AppText {...textProps}>{[...parts, text.slice(offset)]}</AppText>;
}

/** Text whose glossary terms open their definitions. */
export function GlossaryText(props: Omit<LinkedTextProps, 'mentions'>): ReactElement {
  const mentions = useMemo(() => findTermMentions(props.text), [props.text]);
  return <LinkedText {...props} mentions={mentions} />;
}
