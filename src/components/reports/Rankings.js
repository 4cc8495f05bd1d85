import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GAP, RADIUS } from '../../constants/theme';
import { useWording } from '../../contexts/WordingContext';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { Button } from '../Button';
import { Card } from '../Card';
import { Row } from '../Row';
import { Text } from '../Text';

const SHOWN_AT_FIRST = 5;
const PODIUM = 3;

function Rank({ rank }) {
  const { paint } = useTheme();
  const [ground, tone] =
    rank <= PODIUM ? ['tertiary', 'onTertiary'] : ['primaryContainer', 'onPrimaryContainer'];
  return (
    <View style={[styles.rank, paint.ground(ground)]}>
      <Text variant="labelLarge" tone={tone}>
        {rank}
      </Text>
    </View>
  );
}

export function Rankings({ ranking, dateStyle }) {
  const { t, format } = useWording();
  const open = useOpenEditor();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? ranking : ranking.slice(0, SHOWN_AT_FIRST);

  return (
    <Card title={t('reports.rankings')}>
      {shown.map(({ shift, rank }, index) => (
        <Row
          key={index}
          leading={<Rank rank={rank} />}
          title={format.date(shift.date, dateStyle)}
          amount={format.money(shift.revenue)}
          onPress={() => open.shift(shift)}
        />
      ))}
      {shown.length < ranking.length && (
        <Button label={t('common.showMore')} onPress={() => setShowsAll(true)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  rank: {
    minWidth: GAP.xl,
    minHeight: GAP.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
