import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ENTRY_LIMITS } from '../../constants/limits';
import { GAP } from '../../constants/theme';
import { useWording } from '../../contexts/WordingContext';
import { IconButton } from '../Button';
import { layout } from '../layout';
import { Hint, LiveText } from '../Text';

export function PassengerStepper() {
  const { t } = useWording();
  const { value, onChange } = useController({ name: 'passengers' }).field;
  const count = value ?? 0;

  return (
    <View style={layout.spread}>
      <Hint>{t('trip.passengers')}</Hint>
      <View style={layout.row}>
        <IconButton
          icon="minus-circle-outline"
          tone="primary"
          label={t('trip.fewerPassengers')}
          disabled={count === 0}
          onPress={() => onChange(count - 1 || null)}
        />
        <LiveText variant="titleLarge" centered style={styles.count}>
          {value ?? '—'}
        </LiveText>
        <IconButton
          icon="plus-circle-outline"
          tone="primary"
          label={t('trip.morePassengers')}
          disabled={count >= ENTRY_LIMITS.passengers}
          onPress={() => onChange(count + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ count: { minWidth: GAP.xl } });
