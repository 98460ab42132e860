import { parseContentReference } from '@fragrant-path/knowledge/library/references';
import type { ReactElement, ReactNode } from 'react';
import Markdown, { type RenderRules } from 'react-native-markdown-display';
import { fontFamilies } from '../../theme/typography';
import { AppText, Heading, InlineLink, TextSpan } from '../base/AppText';
import { Banner } from '../base/Banner';
import { Column } from '../base/Layout';
import { ListItem } from '../base/TextList';
import { useOpenContent } from './contentLinks';

function ContentLink({ href, children }: { href: string; children: ReactNode }): ReactElement {
  const openContent = useOpenContent();
  const reference = parseContentReference(href);
  return reference ? (
    <InlineLink onPress={() => openContent(reference)}>{children}</InlineLink>
  ) : (
    <TextSpan>{children}</TextSpan>
  );
}

// The default rules have fixed sizes and no roles, load remote images and open web links.
const RULES: RenderRules = {
  body: ({ key }, children) => (
    <Column key={key} gap="lg">
      {children}
    </Column>
  ),
  heading2: ({ key }, children) => (
    <Heading key={key} level={2}>
      {children}
    </Heading>
  ),
  heading3: ({ key }, children) => (
    <Heading key={key} level={3}>
      {children}
    </Heading>
  ),
  paragraph: ({ key }, children) => <Column key={key}>{children}</Column>,
  textgroup: ({ key }, children, [parent]) =>
    parent.type.startsWith('heading') ? (
      <TextSpan key={key}>{children}</TextSpan>
    ) : (
      <AppText key={key}>{children}</AppText>
    ),
  text: ({ key, content }) => <TextSpan key={key}>{content}</TextSpan>,
  strong: ({ key }, children) => (
    <TextSpan key={key} style={{ fontFamily: fontFamilies.semibold }}>
      {children}
    </TextSpan>
  ),
  blockquote: ({ key }, children) => (
    <Banner key={key} icon="warning" title="Take care">
      {children}
    </Banner>
  ),
  bullet_list: ({ key }, children) => (
    <Column key={key} gap="sm">
      {children}
    </Column>
  ),
  ordered_list: ({ key }, children) => (
    <Column key={key} gap="sm">
      {children}
    </Column>
  ),
  list_item: ({ key, index }, children, [list]) => (
    <ListItem key={key} marker={list.type === 'ordered_list' ? `${index + 1}.` : '•'}>
      {children}
    </ListItem>
  ),
  link: ({ key, attributes }, children) => (
    <ContentLink key={key} href={attributes.href}>
      {children}
    </ContentLink>
  ),
  image: () => null,
};

export function MarkdownBody({ markdown }: { markdown: string }): ReactElement {
  return (
    <Markdown rules={RULES} onLinkPress={() => false}>
      {markdown}
    </Markdown>
  );
}
