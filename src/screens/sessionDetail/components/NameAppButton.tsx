import { useState, type ReactNode } from 'react'
import { AppPickerSheet } from '@/components/AppPickerSheet'
import { Button } from '@/components/Button'
import { useCommands, useLocalizer } from '@/services/runtimeContext'
import type { MicSession } from '@/types/session'

/** Lets the user name the app of a session for which Android reported none. */
export function NameAppButton({ session }: { session: MicSession }): ReactNode {
  const { t } = useLocalizer()
  const { confirmSessionApp } = useCommands()
  const [isPickerVisible, setIsPickerVisible] = useState(false)
  const { id, candidatePackages, userConfirmedPackage } = session
  const suggestions = new Map(
    candidatePackages.map((name) => [name, t('session.naming.candidate')])
  )

  function confirmApp(packageName: string): void {
    setIsPickerVisible(false)
    void confirmSessionApp(id, packageName)
  }

  return (
    <>
      <Button
        title={
          userConfirmedPackage === null
            ? t('session.naming.action')
            : t('session.naming.change')
        }
        variant="tinted"
        onPress={() => setIsPickerVisible(true)}
      />
      <AppPickerSheet
        isVisible={isPickerVisible}
        title={t('session.naming.title')}
        description={t('session.naming.description')}
        suggestions={suggestions}
        selectedPackage={userConfirmedPackage}
        onSelect={confirmApp}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  )
}
