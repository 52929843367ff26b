import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ICON_SIZES, TYPE_SCALE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { AlertsScreen } from '@/screens/AlertsScreen';
import { HeatMapsScreen } from '@/screens/HeatMapsScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { StationsScreen } from '@/screens/StationsScreen';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 56;

const TABS: Record<keyof TabParamList, { title: string; icon: IconName; focusedIcon: IconName }> = {
  Home: { title: 'Home', icon: 'home-outline', focusedIcon: 'home' },
  HeatMaps: { title: 'Heat Maps', icon: 'speedometer-outline', focusedIcon: 'speedometer' },
  Stations: { title: 'Stations', icon: 'subway-outline', focusedIcon: 'subway' },
  Alerts: { title: 'Alerts', icon: 'warning-outline', focusedIcon: 'warning' },
};

function getTabOptions(name: keyof TabParamList): BottomTabNavigationOptions {
  const { title, icon, focusedIcon } = TABS[name];
  return {
    title,
    tabBarButtonTestID: `tab-${name}`,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? focusedIcon : icon}
        size={ICON_SIZES.header}
        color={focused ? 'textDefault' : 'textSubtle'}
      />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        ...getTabOptions(route.name),
        headerShown: false,
        tabBarInactiveTintColor: colors.textSubtle,
        // The bar's height is fixed, so a scaled label would be clipped.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { ...TYPE_SCALE.captionStrong, fontFamily: 'System' },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="HeatMaps" component={HeatMapsScreen} />
      <Tab.Screen name="Stations" component={StationsScreen} />
      <Tab.Screen name="Alerts" component={AlertsScreen} />
    </Tab.Navigator>
  );
}
