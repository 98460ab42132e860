import { useState, type ReactElement, type ReactNode } from 'react';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface DisclosureProps {
  title: string;
  isInitiallyExpanded?: boolean;
  children: ReactNode;
}

export function Disclosure({
  title,
  isInitiallyExpanded = false,
  children,
}: DisclosureProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <Column gap="xs">
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row gap="xs">
          <AppText variant="captionStrong" color="accent">
            {title}
          </AppText>
          <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={16} />
        </Row>
      </Touchable>
      {isExpanded && children}
    </Column>
  );
}
