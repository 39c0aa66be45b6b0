import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Banner } from '@/components/Banner'
import { SCREEN_MARGIN } from '@/components/theme'
import { useHasLargeText } from '@/components/useHasLargeText'
import {
  useCommands,
  useGuardStore,
  useLocalizer,
} from '@/services/runtimeContext'

/** The oldest fault, above whichever screen is open. */
export function FaultBanner(): ReactNode {
  const { t } = useLocalizer()
  const { refresh } = useCommands()
  const fault = useGuardStore(({ faults }) => faults[0])
  // The banner does not scroll, so with large text it keeps only its title.
  const hasLargeText = useHasLargeText()
  if (!fault) return null
  const title = fault === 'command' ? t('common.dismiss') : t('common.tryAgain')
  return (
    <View style={styles.container}>
      <Banner
        tone="danger"
        icon="triangle-alert"
        title={t(`common.fault.${fault}.title`)}
        description={
          hasLargeText ? undefined : t(`common.fault.${fault}.description`)
        }
        actions={[{ title, onPress: () => void refresh() }]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
})
