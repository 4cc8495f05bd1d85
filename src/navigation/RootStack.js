import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { memo, useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import { enableScreens } from 'react-native-screens';
import { layout } from '../components/layout';
import { UnsavedTripsProvider } from '../contexts/UnsavedTripsContext';
import { useBackgroundWork } from '../hooks/useBackgroundWork';
import { useDraftOffer } from '../hooks/useDraftOffer';
import { ExpenseEditorScreen } from '../screens/ExpenseEditorScreen';
import { PayEditorScreen } from '../screens/PayEditorScreen';
import { RotaEditorScreen } from '../screens/RotaEditorScreen';
import { ShiftEditorScreen } from '../screens/ShiftEditorScreen';
import { TripEditorScreen } from '../screens/TripEditorScreen';
import { YearScreen } from '../screens/YearScreen';
import { recordEditorLayout, stackedLayout } from './stackLayouts';
import { Tabs } from './Tabs';

// Takes hidden tabs out of layout, and out of a screen reader's reach.
enableScreens();

const Stack = createStackNavigator();
const navigation = createNavigationContainerRef();

function Housekeeping() {
  useBackgroundWork();
  useDraftOffer(navigation);
  return null;
}

const navigationTheme = ({ dark, colors, typeface: { regular, bold } }) => ({
  dark,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.onSurface,
    border: colors.outlineVariant,
    notification: colors.tertiary,
  },
  fonts: { regular, medium: bold, bold, heavy: bold },
});

export const RootStack = memo(function RootStack() {
  const theme = useTheme();
  const themed = useMemo(() => navigationTheme(theme), [theme]);
  const options = {
    headerShown: false,
    cardStyle: layout.fill,
    // The screen underneath stays laid out, so its list keeps its place.
    detachPreviousScreen: false,
    ...(theme.animation.scale === 0 && { animation: 'none' }),
  };

  return (
    <UnsavedTripsProvider>
      <NavigationContainer ref={navigation} theme={themed} documentTitle={{ enabled: false }}>
        <Stack.Navigator screenOptions={options} screenLayout={stackedLayout}>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Group screenLayout={recordEditorLayout}>
            <Stack.Screen name="ShiftEditor" getComponent={() => ShiftEditorScreen} />
            <Stack.Screen name="TripEditor" getComponent={() => TripEditorScreen} />
            <Stack.Screen name="ExpenseEditor" getComponent={() => ExpenseEditorScreen} />
          </Stack.Group>
          <Stack.Screen name="RotaEditor" getComponent={() => RotaEditorScreen} />
          <Stack.Screen name="PayEditor" getComponent={() => PayEditorScreen} />
          <Stack.Screen name="Year" getComponent={() => YearScreen} />
        </Stack.Navigator>
      </NavigationContainer>
      <Housekeeping />
    </UnsavedTripsProvider>
  );
});
