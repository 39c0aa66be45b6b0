import { useState, type ReactNode } from 'react'
import { Card } from '@/components/Card'
import { LinkRow } from '@/components/Row'
import { Sheet } from '@/components/Sheet'
import { ThemedText } from '@/components/ThemedText'

interface LicenceRowProps {
  name: string
  licence: string
  copyright: string
  text: string | undefined
}

/** A project's row, and the sheet with its notice and terms. */
export function LicenceRow({
  name,
  licence,
  copyright,
  text,
}: LicenceRowProps): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  return (
    <>
      <LinkRow
        title={name}
        description={licence}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={name}
        onClose={() => setIsSheetVisible(false)}
      >
        <Card>
          <ThemedText variant="label">{licence}</ThemedText>
          <ThemedText variant="detail">{copyright}</ThemedText>
        </Card>
        {text?.split('\n\n').map((paragraph, index) => (
          <ThemedText key={index} variant="paragraph">
            {paragraph}
          </ThemedText>
        ))}
      </Sheet>
    </>
  )
}
