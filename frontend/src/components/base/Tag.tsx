import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing, tones, type Tone } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { Row } from './Layout';

export function Tag({
  label,
  tone = 'accent',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="captionStrong" color={foreground}>
        {label}
      </AppText>
    </Row>
  );
}

export function TagList({
  labels,
  tone,
  icon,
}: {
  labels: string[];
  tone?: Tone;
  icon?: IconName;
}): ReactElement {
  return (
    <Row isWrapping>
      {labels.map((label) => (
        <Tag key={label} label={label} tone={tone} icon={icon} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingVertical: 3,
    paddingHorizontal: spacing.sm + 2,
    borderRadius: radii.option,
  },
});
