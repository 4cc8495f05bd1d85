import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GAP, RADIUS, TOUCH_TARGET } from '../../constants/theme';
import { useWording } from '../../contexts/WordingContext';
import { dateOf, isRealDate, plusDays, toLocalDate } from '../../domain/dates';
import { useToday } from '../../hooks/useClock';
import { IconButton } from '../Button';
import { Choices } from '../Chip';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { FieldFrame } from './FieldFrame';
import { usePicker } from './usePicker';

/** Opens the phone's date picker. An optional date can be cleared back to null. */
export function DateInput({ label, value, onChange, error, isOptional, isPaired }) {
  const { paint } = useTheme();
  const { t, format } = useWording();
  const today = useToday();
  const picker = usePicker({
    mode: 'date',
    label,
    // The wheel on iOS can be spun to any century.
    onPick: (moment) => isRealDate(dateOf(moment)) && onChange(dateOf(moment)),
  });
  const text = value ? format.date(value, isPaired ? 'dayInYear' : 'full') : t('common.any');
  const colouring = [paint.ground('surface'), paint.border(error ? 'error' : 'outline')];

  return (
    <FieldFrame label={label} error={error} isPaired={isPaired}>
      <View style={[styles.box, colouring]}>
        <Tap
          aria-label={`${label}, ${text}`}
          onPress={() => picker.open(toLocalDate(value ?? today))}
          style={styles.opener}
        >
          <Text style={layout.fill}>{text}</Text>
          {!(isPaired && value) && <Icon name="calendar-outline" />}
        </Tap>
        {isOptional && value && (
          <IconButton
            icon="close"
            label={t('editor.clear', { label })}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {picker.sheet}
    </FieldFrame>
  );
}

/** A form's date. `withRecentDays` adds Today and Yesterday chips. */
export function DateField({ name, withRecentDays, ...props }) {
  const { t } = useWording();
  const today = useToday();
  const { field, fieldState } = useController({ name });

  function choose(date) {
    field.onChange(date);
    field.onBlur();
  }

  return (
    <>
      <DateInput
        value={field.value}
        onChange={choose}
        error={fieldState.error?.message}
        {...props}
      />
      {withRecentDays && (
        <Choices
          name={t('editor.recentDays')}
          options={[
            { value: today, label: t('common.today') },
            { value: plusDays(today, -1), label: t('common.yesterday') },
          ]}
          chosen={field.value}
          onChoose={choose}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.control },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET + GAP.sm - 2,
    paddingHorizontal: GAP.sm + GAP.xs,
  },
});
