import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Logo } from '@/components/Logo'
import { FONTS, SCREEN_MARGIN, useTheme } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useHasLargeText } from '@/components/useHasLargeText'
import { AppsScreen } from '@/screens/apps/AppsScreen'
import { HistoryScreen } from '@/screens/history/HistoryScreen'
import { SettingsScreen } from '@/screens/settings/SettingsScreen'
import { StatusScreen } from '@/screens/status/StatusScreen'
import { useLocalizer } from '@/services/runtimeContext'
import type { TabRoutes } from '@/types/routes'

const Tabs = createMaterialTopTabNavigator<TabRoutes>()

export function TabNavigator(): ReactNode {
  const { t } = useLocalizer()
  const theme = useTheme()
  const hasLargeText = useHasLargeText()
  return (
    <>
      <View style={styles.header}>
        <Logo size={32} />
        <ThemedText role="heading" variant="headline">
          {t('common.appName')}
        </ThemedText>
      </View>
      <Tabs.Navigator
        screenOptions={({ route }) => ({
          title: t(`common.tabs.${route.name}`),
          lazy: true,
          tabBarScrollEnabled: hasLargeText,
          tabBarActiveTintColor: theme.primary.accent,
          tabBarInactiveTintColor: theme.textMuted,
          tabBarPressColor: theme.ripple,
          tabBarStyle: [styles.tabBar, { borderBottomColor: theme.border }],
          tabBarItemStyle: hasLargeText ? styles.scrollingTab : styles.tab,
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
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    paddingBottom: 4,
  },
  tabBar: { borderBottomWidth: 1, elevation: 0, boxShadow: 'none' },
  tab: { paddingHorizontal: 0 },
  scrollingTab: { width: 'auto', paddingHorizontal: SCREEN_MARGIN },
  label: { fontFamily: FONTS.semiBold, fontSize: 15, marginHorizontal: 0 },
  indicator: { height: 3, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
})
