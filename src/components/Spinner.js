import { ActivityIndicator } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useWording } from '../contexts/WordingContext';

/** The phone's own spinner, which keeps turning while JavaScript is busy. */
export function Spinner({ tone = 'primary', ...props }) {
  const { colors } = useTheme();
  const { t } = useWording();
  return (
    <ActivityIndicator color={colors[tone]} accessibilityLabel={t('common.loading')} {...props} />
  );
}
