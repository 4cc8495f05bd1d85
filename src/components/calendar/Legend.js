import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DAY_MARKS } from '../../constants/choices';
import { MARK_LOOKS } from '../../constants/icons';
import { GAP } from '../../constants/theme';
import { useWording } from '../../contexts/WordingContext';
import { Icon } from '../Icon';
import { Hint } from '../Text';

export const Legend = memo(function Legend() {
  const { t } = useWording();
  const entries = [
    ...DAY_MARKS.map((mark) => ({ ...MARK_LOOKS[mark], label: t(`mark.${mark}`) })),
    { icon: 'code-brackets', tone: 'primary', label: t('calendar.periodBorders') },
  ];

  return (
    <View style={styles.legend}>
      {entries.map(({ icon, tone, label }) => (
        <View key={icon} style={styles.entry}>
          <Icon name={icon} tone={tone} size="small" />
          <Hint variant="bodySmall">{label}</Hint>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: GAP.sm + GAP.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: GAP.xs },
});
