import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useAppState } from '../providers/RuntimeProvider';
import { ClientsScreen } from '../screens/clients/ClientsScreen';
import { InventoryScreen } from '../screens/inventory/InventoryScreen';
import { JobsScreen } from '../screens/jobs/list/JobsScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabParams } from './routes';

const TAB_BAR_HEIGHT = 60;
// Cancels the tab's own padding, which a long label needs at 320 dp.
const LABEL_STYLE = { alignSelf: 'stretch', marginHorizontal: -5, maxWidth: '130%' } as const;

const Tab = createBottomTabNavigator<TabParams>();

function buildTabOptions(
  title: string,
  icon: 'clipboard' | 'people' | 'flask' | 'stats-chart' | 'settings',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'primary' : 'textMuted'}
      />
    ),
    tabBarLabel: ({ focused }) => (
      <Text
        variant="tab"
        color={focused ? 'primary' : 'textMuted'}
        align="center"
        numberOfLines={1}
        allowFontScaling={false}
        style={LABEL_STYLE}
      >
        {title}
      </Text>
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors, typography } = useTheme();
  const insets = useSafeAreaInsets();
  const lowStockCount = useAppState((state) => state.lowStockCount);
  const lowStockOptions = lowStockCount > 0 && {
    tabBarBadge: lowStockCount,
    tabBarAccessibilityLabel: t('tabs.inventoryLow', { count: lowStockCount }),
  };

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarBadgeStyle: {
          ...typography.badge,
          lineHeight: 17,
          color: colors.onBadge,
          backgroundColor: colors.badge,
        },
      }}
    >
      <Tab.Screen
        name="Jobs"
        component={JobsScreen}
        options={buildTabOptions(t('tabs.jobs'), 'clipboard')}
      />
      <Tab.Screen
        name="Clients"
        component={ClientsScreen}
        options={buildTabOptions(t('tabs.clients'), 'people')}
      />
      <Tab.Screen
        name="Inventory"
        component={InventoryScreen}
        options={{ ...buildTabOptions(t('tabs.inventory'), 'flask'), ...lowStockOptions }}
      />
      <Tab.Screen
        name="Reports"
        component={ReportsScreen}
        options={buildTabOptions(t('tabs.reports'), 'stats-chart')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={buildTabOptions(t('tabs.settings'), 'settings')}
      />
    </Tab.Navigator>
  );
}
