import { MPLUS1p_400Regular } from '@expo-google-fonts/m-plus-1p/400Regular';
import { MPLUS1p_700Bold } from '@expo-google-fonts/m-plus-1p/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { memo, useEffect } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from './src/components/dialogs/DialogHost';
import { layout } from './src/components/layout';
import { DialogProvider } from './src/contexts/DialogContext';
import { LogbookProvider, useLogbook } from './src/contexts/LogbookContext';
import { ServicesProvider, useServices } from './src/contexts/ServicesContext';
import { WordingProvider } from './src/contexts/WordingContext';
import { usePaperTheme } from './src/hooks/usePaperTheme';
import { Entrance } from './src/navigation/Entrance';

const FONTS = { MPLUS1p_400Regular, MPLUS1p_700Bold, ...MaterialCommunityIcons.font };

const ThemedApp = memo(function ThemedApp({ themeChoice, ...entrance }) {
  const { shell } = useServices();
  const theme = usePaperTheme(themeChoice);

  useEffect(() => {
    shell.paintRoot(theme.colors.background);
  }, [shell, theme]);
  useEffect(() => {
    shell.releaseSplash();
  }, [shell]);

  // Not PaperProvider, which would undo the theme's reduced motion.
  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {/* One for the whole app: one mounted under an open keyboard would never learn of it. */}
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <View style={layout.fill}>
          <DialogHost>
            <Entrance {...entrance} />
          </DialogHost>
        </View>
      </KeyboardAvoidingView>
    </ThemeProvider>
  );
});

/** Stays behind the splash screen until the fonts and the book are in. */
function OpenedApp() {
  const { isOpen, trouble, book } = useLogbook();
  const [hasFonts, fontError] = useFonts(FONTS);
  if (!(isOpen || trouble) || !(hasFonts || fontError)) return null;

  const { language, currency, theme, safetyAcknowledged } = book.settings;
  return (
    <WordingProvider language={language} currency={currency} scale={book.scale}>
      <ThemedApp themeChoice={theme} trouble={trouble} isWelcomed={safetyAcknowledged} />
    </WordingProvider>
  );
}

export function App({ services }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ServicesProvider services={services}>
        <LogbookProvider>
          <DialogProvider>
            <OpenedApp />
          </DialogProvider>
        </LogbookProvider>
      </ServicesProvider>
    </SafeAreaProvider>
  );
}
