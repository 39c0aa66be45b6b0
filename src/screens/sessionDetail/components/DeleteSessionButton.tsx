import { useNavigation } from '@react-navigation/native'
import { useState, type ReactNode } from 'react'
import { Button } from '@/components/Button'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { useCommands, useLocalizer } from '@/services/runtimeContext'

/** The way to delete a session without a swipe. */
export function DeleteSessionButton({
  sessionId,
}: {
  sessionId: string
}): ReactNode {
  const { t } = useLocalizer()
  const navigation = useNavigation()
  const { deleteSessions } = useCommands()
  const [isConfirming, setIsConfirming] = useState(false)

  function deleteSession(): void {
    navigation.goBack()
    void deleteSessions([sessionId])
  }

  return (
    <>
      <Button
        title={t('session.delete.action')}
        icon="trash-2"
        variant="text"
        tone="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('session.delete.title')}
        message={t('session.delete.message')}
        confirmTitle={t('history.delete')}
        onConfirm={deleteSession}
        onClose={() => setIsConfirming(false)}
      />
    </>
  )
}
