import { sources } from '@fragrant-path/knowledge/library/sources';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { showToast } from '../../store/overlayStore';
import { spacing } from '../../theme/tokens';
import { AppText } from '../base/AppText';
import { Disclosure } from '../base/Disclosure';
import { Touchable } from '../base/Touchable';

export function openUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast('That link could not be opened.'));
}

/** A source's title. It is a link if `onPress` is given. */
export function SourceLink({
  title,
  onPress,
}: {
  title: string;
  onPress?: () => void;
}): ReactElement {
  if (!onPress) return <AppText variant="caption">{title}</AppText>;
  return (
    <Touchable role="link" onPress={onPress} style={{ paddingVertical: spacing.xs }}>
      <AppText variant="caption" color="accent">
        {title}
      </AppText>
    </Touchable>
  );
}

export function SourceLinks({ sourceIds }: { sourceIds: string[] }): ReactElement {
  return (
    <Disclosure title={`Sources (${sourceIds.length})`}>
      {sourceIds.map(sources.getById).map(({ id, title, url }) => (
        <SourceLink key={id} title={title} onPress={url ? () => openUrl(url) : undefined} />
      ))}
    </Disclosure>
  );
}
