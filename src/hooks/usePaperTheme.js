import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { BUNDLED_FONT, PALETTES, PHONE_FONT } from '../constants/theme';
import { useWording } from '../contexts/WordingContext';

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

function paperTheme(isDark, typeface, isMotionReduced) {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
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
    colors: { ...palette, elevation },
    fonts,
    typeface,
    animation: { scale: isMotionReduced ? 0 : 1 },
  };
}

/** `choice` is the theme setting: system, light or dark. */
export function usePaperTheme(choice) {
  const phoneScheme = useColorScheme();
  const isDark = (choice === 'system' ? phoneScheme : choice) === 'dark';
  const typeface = useWording().usesPhoneFont ? PHONE_FONT : BUNDLED_FONT;
  const isMotionReduced = useReducedMotion();
  return useMemo(
    () => paperTheme(isDark, typeface, isMotionReduced),
    [isDark, typeface, isMotionReduced],
  );
}
