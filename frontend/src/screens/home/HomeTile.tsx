import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { cardStyle } from '../../components/base/Card';
import { Gradient } from '../../components/base/Gradient';
import { Icon } from '../../components/base/Icon';
import type { IconName } from '../../components/base/iconPaths';
import { IconWell } from '../../components/base/IconWell';
import { Row } from '../../components/base/Layout';
import { Touchable } from '../../components/base/Touchable';
import { useAppNavigation } from '../../lib/navigation';
import { radii, spacing } from '../../theme/tokens';

export interface HomeTileProps {
  title: string;
  caption: string;
  icon: IconName;
  isLocked?: boolean;
  screenName:
    | 'Oils'
    | 'BodySystems'
    | 'Acupoints'
    | 'Wellness'
    | 'PatternFinder'
    | 'Chat'
    | 'PainGuide'
    | 'Assessment';
}

export function HomeTile({
  title,
  caption,
  icon,
  screenName,
  isLocked,
}: HomeTileProps): ReactElement {
  const { openScreen } = useAppNavigation();

  return (
    <Touchable
      aria-label={`${title}, ${caption}${isLocked ? ', Locked' : ''}`}
      onPress={() => openScreen(screenName)}
      style={[cardStyle, styles.tile]}
    >
      <Gradient name="tile" style={[StyleSheet.absoluteFill, styles.background]} />
      <Row align="flex-start" style={styles.icons}>
        <IconWell name={icon} />
        {isLocked && <Icon name="lock" size={18} color="controlOutline" />}
      </Row>
      <AppText variant="bodyStrong">{title}</AppText>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: 'flex-start' },
  background: { borderRadius: radii.card },
  icons: { justifyContent: 'space-between', marginBottom: spacing.sm },
});
