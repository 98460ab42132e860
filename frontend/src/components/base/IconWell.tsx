import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii } from '../../theme/tokens';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';

export function IconWell({ name }: { name: IconName }): ReactElement {
  return (
    <Gradient name="soft" style={styles.well}>
      <Icon name={name} size={22} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  well: {
    width: 48,
    height: 48,
    borderRadius: radii.iconWell,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
