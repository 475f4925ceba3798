import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/common/Icon.js';
import { colors, fonts, space, tones } from '../styles/theme.js';

const TAB_BAR_HEIGHT = 62;

const Tab = createBottomTabNavigator();

const buildOptions = ({ title, icon, badgeCount }) => ({
  title,
  tabBarAccessibilityLabel: badgeCount ? `${title}, ${badgeCount} unread` : title,
  tabBarBadge: badgeCount || undefined,
  tabBarIcon: ({ color, focused }) => (
    <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
  ),
});

const buildShortcutListeners =
  ({ name, params }) =>
  ({ navigation }) => ({
    tabPress(event) {
      event.preventDefault();
      navigation.navigate(name, params);
    },
  });

/** A tab has a `component`, or `opens` a route of the surrounding stack instead. */
export function RoleTabs({ tabs, initialRouteName }) {
  const { bottom } = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.muted,
    tabBarLabelPosition: 'below-icon',
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: styles.label,
    tabBarBadgeStyle: styles.badge,
    tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + bottom }],
  };
  return (
    <Tab.Navigator
      initialRouteName={initialRouteName}
      backBehavior="initialRoute"
      screenOptions={screenOptions}
    >
      {tabs.map((tab) => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component ?? View}
          options={buildOptions(tab)}
          listeners={tab.opens && buildShortcutListeners(tab.opens)}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: space.xs, borderColor: colors.hairline },
  label: { fontFamily: fonts.bold, fontWeight: 'normal', fontSize: 11, lineHeight: 15 },
  badge: { fontFamily: fonts.bold, fontSize: 11, backgroundColor: tones.danger.text },
});
