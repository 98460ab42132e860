import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { ScrollBody } from '../../components/base/Screen';
import { TextList } from '../../components/base/TextList';
import { BrandHeading } from '../../components/domain/BrandHeading';
import { DISCLAIMER_STATEMENTS } from '../../lib/disclaimer';
import { updateSettings } from '../../store/settingsStore';
import { spacing } from '../../theme/tokens';

export function WelcomeScreen(): ReactElement {
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollBody contentContainerStyle={styles.body}>
        <View style={styles.content}>
          <BrandHeading
            title="Fragrant Path"
            caption="Aromatherapy through Traditional Chinese Medicine (TCM)"
          />
          <Card title="Disclaimer">
            <TextList items={DISCLAIMER_STATEMENTS} />
          </Card>
        </View>
        {/* Not pinned, so that at large text sizes it comes after the whole disclaimer. */}
        <Button
          label="I understand"
          onPress={() => updateSettings({ disclaimerAcceptedAt: new Date().toISOString() })}
        />
      </ScrollBody>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  body: { padding: spacing.xxl },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xxl },
});
