import { Image, StyleSheet, View } from 'react-native';
import mark from '../../assets/mark.png';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { SafetyNotice } from '../components/Safety';
import { Screen } from '../components/Screen';
import { CurrencySetting, LanguageSetting } from '../components/settings/ListSettings';
import { Text } from '../components/Text';
import { GAP } from '../constants/theme';
import { useWording } from '../contexts/WordingContext';
import { useRestore } from '../hooks/useRestore';
import { useSettingsChange } from '../hooks/useSettingsChange';

export function WelcomeScreen() {
  const { t } = useWording();
  const changeSettings = useSettingsChange();
  const restore = useRestore();

  return (
    <Screen
      footer={
        <Button
          kind="filled"
          label={t('safety.understand')}
          onPress={() => changeSettings({ safetyAcknowledged: true })}
        />
      }
    >
      <View style={styles.brand}>
        <Image source={mark} aria-hidden style={styles.mark} />
        <Text variant="headlineMedium" role="heading" aria-level={1} centered>
          {t('app.name')}
        </Text>
        <Text tone="onSurfaceVariant" centered>
          {t('app.subtitle')}
        </Text>
      </View>
      <SafetyNotice />
      <Card>
        <LanguageSetting />
        <CurrencySetting />
      </Card>
      <Button label={t('restore.fromBackup')} onPress={restore} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingTop: GAP.lg },
  mark: { width: 3 * GAP.xl, height: 3 * GAP.xl, marginBottom: GAP.sm },
});
