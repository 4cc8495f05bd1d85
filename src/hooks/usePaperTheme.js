import { useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { BUNDLED_FONT, PALETTES, PHONE_FONT } from '../constants/theme';
import { useWording } from '../contexts/WordingContext';
import { cacheByText } from '../domain/caches';

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

/** The theme as ready-made styles, which are much cheaper to draw than inline ones. */
function paintOf(colors, fonts) {
  const styleOf = (style) => StyleSheet.create({ style }).style;
  const byRole = (property) => cacheByText((role) => styleOf({ [property]: colors[role] }));
  return {
    ground: byRole('backgroundColor'),
    border: byRole('borderColor'),
    ink: byRole('color'),
    type: cacheByText((variant) => styleOf({ ...fonts[variant] })),
    shadow: styleOf({ boxShadow: colors.cardShadow }),
  };
}

function paperTheme(base, isDark, typeface, isMotionReduced) {
  const palette = isDark ? PALETTES.dark : PALETTES.light;
  const elevation = mapValues(base.colors.elevation, (color, level) =>
    level === 'level0' ? color : palette.raised,
  );
  const fonts = mapValues(base.fonts, (font, variant) => ({
    ...font,
    ...(/^(body|default)/.test(variant) ? typeface.regular : typeface.bold),
    letterSpacing: 0,
  }));
  return {
    ...base,
    dark: isDark,
    colors: { ...palette, elevation },
    fonts,
    typeface,
    paint: paintOf(palette, fonts),
    animation: { scale: isMotionReduced ? 0 : 1 },
  };
}

/** `choice` is the theme setting: system, light or dark. */
export function usePaperTheme(choice) {
  // Paper's default. Importing it by name would load all of Paper at start-up.
  const base = useTheme();
  const phoneScheme = useColorScheme();
  const isDark = (choice === 'system' ? phoneScheme : choice) === 'dark';
  const typeface = useWording().usesPhoneFont ? PHONE_FONT : BUNDLED_FONT;
  const isMotionReduced = useReducedMotion();
  return useMemo(
    () => paperTheme(base, isDark, typeface, isMotionReduced),
    [base, isDark, typeface, isMotionReduced],
  );
}
