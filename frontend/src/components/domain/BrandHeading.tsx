import type { ReactElement } from 'react';
import { AppText, Heading } from '../base/AppText';
import { Column } from '../base/Layout';
import { BrandMark } from '../chart/artwork/BrandMark';

export function BrandHeading({ title, caption }: { title: string; caption: string }): ReactElement {
  return (
    <Column gap="sm" align="center">
      <BrandMark size={72} />
      <Heading level={1} variant="display" isCentered>
        {title}
      </Heading>
      <AppText color="textSecondary" isCentered>
        {caption}
      </AppText>
    </Column>
  );
}
