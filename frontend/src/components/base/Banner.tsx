import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing, tones, type Tone } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { Column, Row } from './Layout';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** Announces the banner to screen readers when it appears. */
  isAlert?: boolean;
  children?: ReactNode;
}

export function Banner({
  title,
  message,
  tone = 'warning',
  icon = 'info',
  isAlert,
  children,
}: BannerProps): ReactElement {
  const { foreground, background } = tones[tone];
  useAnnouncement(isAlert ? `${title}. ${message ?? ''}` : undefined);
  return (
    <Column
      gap="sm"
      role={isAlert ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Row>
        <Icon name={icon} color={foreground} />
        <AppText variant="bodyStrong" color={foreground}>
          {title}
        </AppText>
      </Row>
      {message !== undefined && <AppText variant="caption">{message}</AppText>}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ banner: { padding: spacing.lg, borderRadius: radii.button } });
