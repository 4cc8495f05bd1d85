import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { useTheme } from 'react-native-paper';
import { ICON_SIZE } from '../constants/theme';

/** Always decoration: the control or text beside it carries the name. */
export const Icon = memo(function Icon({ name, tone = 'onSurfaceVariant', size = 'regular' }) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={ICON_SIZE[size]} color={colors[tone]} />
  );
});
