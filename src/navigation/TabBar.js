import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon } from '../components/Icon';
import { layout } from '../components/layout';
import { Tap } from '../components/Tap';
import { Text } from '../components/Text';
import { GAP, GRID_TEXT_GROWTH, TOUCH_TARGET } from '../constants/theme';
import { useWording } from '../contexts/WordingContext';

const ICONS = {
  Home: 'home',
  Calendar: 'calendar-month',
  Search: 'text-box-search',
  Reports: 'chart-box',
  Settings: 'cog',
};

// iOS has no trait for a tab, and would read it as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TabButton = memo(function TabButton({ name, isActive, onOpen }) {
  const { t } = useWording();
  const tone = isActive ? 'primary' : 'onSurfaceVariant';
  return (
    <Tap role={TAB_ROLE} aria-selected={isActive} onPress={() => onOpen(name)} style={styles.tab}>
      <Icon name={isActive ? ICONS[name] : `${ICONS[name]}-outline`} tone={tone} />
      <Text variant="labelSmall" tone={tone} centered maxFontSizeMultiplier={GRID_TEXT_GROWTH}>
        {t(`tab.${name}`)}
      </Text>
    </Tap>
  );
});

/** As tall as its labels need. The stock bar has a fixed height, which cuts off Japanese ones. */
export function TabBar({ state, navigation, insets }) {
  const { paint } = useTheme();
  const colouring = [paint.ground('surface'), paint.border('outlineVariant')];

  return (
    <View style={[styles.bar, colouring, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[layout.column, styles.tabs]}>
        {state.routes.map(({ name }, index) => (
          <TabButton
            key={name}
            name={name}
            isActive={index === state.index}
            onOpen={navigation.navigate}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    paddingVertical: GAP.xs + 2,
  },
});
