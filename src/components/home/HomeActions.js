import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GAP, GRID_TEXT_GROWTH, RADIUS } from '../../constants/theme';
import { useLogbookActions } from '../../contexts/LogbookContext';
import { useWording } from '../../contexts/WordingContext';
import { useAttempt } from '../../hooks/useAttempt';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { Tap } from '../Tap';
import { Text } from '../Text';

const DIAMETER = 84;

const StartButton = memo(function StartButton() {
  const { colors, paint } = useTheme();
  const { t } = useWording();
  const actions = useLogbookActions();
  const { attempt } = useAttempt();

  return (
    <Tap
      onPress={() => attempt(actions.startShift)}
      style={[styles.round, paint.ground('secondary'), paint.shadow]}
    >
      <LinearGradient
        colors={colors.startButton}
        start={[0, 0]}
        end={[1, 1]}
        style={[styles.round, styles.face]}
      >
        <Icon name="steering" tone="onSecondary" />
        <Text
          variant="labelMedium"
          tone="onSecondary"
          centered
          maxFontSizeMultiplier={GRID_TEXT_GROWTH}
        >
          {t('running.start')}
        </Text>
      </LinearGradient>
    </Tap>
  );
});

export function HomeActions({ onNewShift }) {
  const { t } = useWording();
  return (
    <View style={styles.actions}>
      <View style={layout.fill}>
        <Button kind="filled" icon="plus" label={t('shift.new')} onPress={onNewShift} />
      </View>
      <StartButton />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: GAP.md },
  round: { borderRadius: RADIUS.pill },
  face: {
    width: DIAMETER,
    minHeight: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    padding: GAP.sm,
  },
});
