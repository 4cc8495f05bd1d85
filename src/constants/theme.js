export const GAP = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export const RADIUS = { control: 8, card: 12, sheet: 24, pill: 999 };
export const ICON_SIZE = { small: 18, regular: 24, large: 48 };
export const TOUCH_TARGET = 48;
export const COLUMN_WIDTH = 560;

/** Text in a seven-column grid grows only this far; each day's sheet has it at full size. */
export const GRID_TEXT_GROWTH = 1.15;

export const BUNDLED_FONT = {
  regular: { fontFamily: 'MPLUS1p_400Regular', fontWeight: 'normal' },
  bold: { fontFamily: 'MPLUS1p_700Bold', fontWeight: 'normal' },
};

// The bundled font's digits are of equal width already.
const SYSTEM = { fontFamily: 'System', fontVariant: ['tabular-nums'] };
export const PHONE_FONT = {
  regular: { ...SYSTEM, fontWeight: 'normal' },
  bold: { ...SYSTEM, fontWeight: 'bold' },
};

// Material 3 roles. Secondary is the green of work and the goal; tertiary is the amber of pay.
export const PALETTES = {
  light: {
    primary: '#1565C0',
    onPrimary: '#FFFFFF',
    primaryContainer: '#E3F2FD',
    onPrimaryContainer: '#0D47A1',
    secondary: '#2E7D32',
    onSecondary: '#FFFFFF',
    secondaryContainer: '#E6F4E7',
    onSecondaryContainer: '#1B5E20',
    tertiary: '#B45309',
    onTertiary: '#FFFFFF',
    tertiaryContainer: '#FFF3E0',
    onTertiaryContainer: '#7A3705',
    error: '#C62828',
    onError: '#FFFFFF',
    errorContainer: '#FFEBEE',
    onErrorContainer: '#8E1616',
    background: '#FEFEFE',
    onBackground: '#1A1A1A',
    surface: '#FFFFFF',
    onSurface: '#1A1A1A',
    surfaceVariant: '#F8F9FA',
    onSurfaceVariant: '#5F6368',
    surfaceDisabled: '#1A1A1A1F',
    onSurfaceDisabled: '#1A1A1A61',
    outline: '#80868B',
    outlineVariant: '#E0E3E7',
    inverseSurface: '#2D2D2D',
    inverseOnSurface: '#F1F1F1',
    inversePrimary: '#90CAF9',
    shadow: '#000000',
    scrim: '#000000',
    backdrop: '#00000073',
    raised: '#FFFFFF',
    wash: ['#FEFEFE', '#F3F6FA', '#FEFEFE'],
    secondaryPressed: '#1B5E20',
    startButton: ['#25702A', '#35843A'],
    cardShadow: '0 1px 3px #00000038',
  },
  dark: {
    primary: '#90CAF9',
    onPrimary: '#082B57',
    primaryContainer: '#0D3C78',
    onPrimaryContainer: '#E3F2FD',
    secondary: '#81C784',
    onSecondary: '#0B2B0E',
    secondaryContainer: '#1E4620',
    onSecondaryContainer: '#E6F4E7',
    tertiary: '#FFB74D',
    onTertiary: '#3D2100',
    tertiaryContainer: '#45300F',
    onTertiaryContainer: '#FFE0B2',
    error: '#FF8A80',
    onError: '#450A0A',
    errorContainer: '#501B1B',
    onErrorContainer: '#FFDAD6',
    background: '#121212',
    onBackground: '#E8E8E8',
    surface: '#1A1A1A',
    onSurface: '#E8E8E8',
    surfaceVariant: '#2D2D2D',
    onSurfaceVariant: '#C4C4C4',
    surfaceDisabled: '#E8E8E81F',
    onSurfaceDisabled: '#E8E8E861',
    outline: '#8E8E8E',
    outlineVariant: '#454545',
    inverseSurface: '#E8E8E8',
    inverseOnSurface: '#1A1A1A',
    inversePrimary: '#0D47A1',
    shadow: '#000000',
    scrim: '#000000',
    backdrop: '#000000A6',
    raised: '#2D2D2D',
    wash: ['#1B1D20', '#121212', '#1B1D20'],
    secondaryPressed: '#5AA55E',
    startButton: ['#8FD092', '#66B36A'],
    cardShadow: '0 1px 3px #00000080',
  },
};
