import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ICON_SIZE } from '../constants/theme';

/**
 * Always decoration: the control or text beside it carries the name. App has loaded the font, so
 * the glyph is drawn without the set's own component, which checks for it at every icon.
 */
export const Icon = memo(function Icon({ name, tone = 'onSurfaceVariant', size = 'regular' }) {
  const { paint } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, styles[size], paint.ink(tone)]}
    >
      {String.fromCodePoint(MaterialCommunityIcons.glyphMap[name])}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: MaterialCommunityIcons.getFontFamily(), userSelect: 'none' },
  small: { fontSize: ICON_SIZE.small },
  regular: { fontSize: ICON_SIZE.regular },
  large: { fontSize: ICON_SIZE.large },
});
