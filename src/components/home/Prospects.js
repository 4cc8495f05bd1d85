import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GAP, RADIUS } from '../../constants/theme';
import { useWording } from '../../contexts/WordingContext';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { Hint, Text } from '../Text';

const MOODS = {
  good: { ground: 'secondaryContainer', tone: 'onSecondaryContainer' },
  watch: { ground: 'tertiaryContainer', tone: 'onTertiaryContainer' },
};

function Prospect({ mood, icon, headline, detail }) {
  const { paint } = useTheme();
  const { ground, tone } = MOODS[mood];
  return (
    <View accessible style={[layout.row, styles.prospect, paint.ground(ground)]}>
      <Icon name={icon} tone={tone} />
      <View style={layout.fill}>
        <Text variant="titleSmall" tone={tone}>
          {headline}
        </Text>
        {detail && <Hint tone={tone}>{detail}</Hint>}
      </View>
    </View>
  );
}

export function Forecast({ total, end, overGoal }) {
  const { t, format } = useWording();
  const isShort = overGoal < 0;
  const margin = { amount: format.money(Math.abs(overGoal)) };
  return (
    <Prospect
      mood={isShort ? 'watch' : 'good'}
      icon={isShort ? 'alert-outline' : 'trending-up'}
      headline={t('home.headingFor', { amount: format.money(total), date: format.date(end) })}
      detail={overGoal !== null && t(isShort ? 'home.shortOfGoal' : 'home.overGoal', margin)}
    />
  );
}

export function NextTier({ toGo, rate, gain }) {
  const { t, format } = useWording();
  return (
    <Prospect
      mood="watch"
      icon="stairs-up"
      headline={t('home.nextTier', { amount: format.money(toGo), rate: format.percent(rate) })}
      detail={t(gain < 0 ? 'home.tierLowers' : 'home.tierAdds', {
        amount: format.money(Math.abs(gain)),
      })}
    />
  );
}

const styles = StyleSheet.create({
  prospect: { padding: GAP.sm, borderRadius: RADIUS.control },
});
