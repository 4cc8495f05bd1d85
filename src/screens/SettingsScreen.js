import { Card } from '../components/Card';
import { DamageNotice } from '../components/DamageNotice';
import { SafetyNotice } from '../components/Safety';
import { Screen } from '../components/Screen';
import { DataCard } from '../components/settings/DataCard';
import {
  CurrencySetting,
  LanguageSetting,
  ThemeSetting,
} from '../components/settings/ListSettings';
import { PayCard } from '../components/settings/PayCard';
import { TrackingCard } from '../components/settings/TrackingCard';
import { useWording } from '../contexts/WordingContext';

export function SettingsScreen({ navigation, route }) {
  const { t } = useWording();
  return (
    <Screen isTab title={t('settings.title')}>
      <DamageNotice />
      <PayCard sheet={route.params?.sheet} onSheet={(sheet) => navigation.setParams({ sheet })} />
      <Card title={t('settings.display')}>
        <LanguageSetting />
        <CurrencySetting />
        <ThemeSetting />
      </Card>
      <DataCard />
      <TrackingCard />
      <SafetyNotice />
    </Screen>
  );
}
