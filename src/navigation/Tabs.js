import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { FareEntryRefProvider } from '../contexts/FareEntryRefContext';
import { CalendarScreen } from '../screens/CalendarScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { ReportsScreen } from '../screens/ReportsScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TabBar } from './TabBar';
import { WhileFocused } from './WhileFocused';

const Tab = createBottomTabNavigator();

const drawTabBar = (props) => <TabBar {...props} />;
const whileFocused = ({ children }) => <WhileFocused>{children}</WhileFocused>;

// With `getComponent`, a screen's code is evaluated when it is first opened.
export function Tabs() {
  return (
    <FareEntryRefProvider>
      <Tab.Navigator
        tabBar={drawTabBar}
        screenLayout={whileFocused}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Calendar" getComponent={() => CalendarScreen} />
        <Tab.Screen name="Search" getComponent={() => SearchScreen} />
        <Tab.Screen name="Reports" getComponent={() => ReportsScreen} />
        <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
      </Tab.Navigator>
    </FareEntryRefProvider>
  );
}
