import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { BrandHeader } from '@/components/BrandHeader'
import { FONTS, SCREEN_MARGIN, useTheme } from '@/components/theme'
import { AppsScreen } from '@/screens/apps/AppsScreen'
import { HistoryScreen } from '@/screens/history/HistoryScreen'
import { SettingsScreen } from '@/screens/settings/SettingsScreen'
import { StatusScreen } from '@/screens/status/StatusScreen'
import { useLocalizer } from '@/services/runtimeContext'
import type { TabRoutes } from '@/types/routes'

/** Fits four equal tabs with the longest title at the default font size. */
const MIN_FIXED_BAR_WIDTH = 320

const Tabs = createMaterialTopTabNavigator<TabRoutes>()

export function TabNavigator(): ReactNode {
  const { t } = useLocalizer()
  const theme = useTheme()
  const isMotionReduced = useReducedMotion()
  const { width, fontScale } = useWindowDimensions()
  const isScrolling = width < MIN_FIXED_BAR_WIDTH * fontScale
  return (
    <>
      <BrandHeader />
      <Tabs.Navigator
        screenOptions={({ route }) => ({
          title: t(`common.tabs.${route.name}`),
          lazy: true,
          animationEnabled: !isMotionReduced,
          tabBarScrollEnabled: isScrolling,
          tabBarActiveTintColor: theme.primary.accent,
          tabBarInactiveTintColor: theme.textMuted,
          tabBarPressColor: theme.ripple,
          tabBarStyle: [styles.tabBar, { borderBottomColor: theme.border }],
          tabBarItemStyle: isScrolling ? styles.scrollingTab : styles.tab,
          tabBarLabelStyle: styles.label,
          tabBarIndicatorStyle: styles.indicator,
        })}
      >
        <Tabs.Screen name="Status" component={StatusScreen} />
        <Tabs.Screen name="Apps" component={AppsScreen} />
        {/* A horizontal swipe on History deletes a row. */}
        <Tabs.Screen
          name="History"
          component={HistoryScreen}
          options={{ swipeEnabled: false }}
        />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
    </>
  )
}

const styles = StyleSheet.create({
  tabBar: { borderBottomWidth: 1, elevation: 0, boxShadow: 'none' },
  tab: { paddingHorizontal: 0 },
  scrollingTab: { width: 'auto', paddingHorizontal: SCREEN_MARGIN },
  label: { fontFamily: FONTS.semiBold, fontSize: 15, marginHorizontal: 0 },
  indicator: {
    height: 3,
    marginHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
})
