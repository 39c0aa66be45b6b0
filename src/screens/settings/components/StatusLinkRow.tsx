import type { ComponentProps, ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { LinkRow } from '@/components/Row'
import { Tag } from '@/components/Tag'
import type { Tone } from '@/components/theme'
import { useLocalizer } from '@/services/runtimeContext'

/** The window width that a tag beside the text needs, at the default font size. */
const MIN_WIDTH_FOR_TAG = 360

export interface LinkStatus {
  text: string
  tone: Tone
}

interface StatusLinkRowProps extends ComponentProps<typeof LinkRow> {
  description: string
  /** Null while Android has not reported it. */
  status: LinkStatus | null
}

/** Shows `status` as a tag, or before the description where a tag does not fit. */
export function StatusLinkRow({
  status,
  description,
  ...rowProps
}: StatusLinkRowProps): ReactNode {
  const { t } = useLocalizer()
  const { width, fontScale } = useWindowDimensions()
  if (status && width / fontScale < MIN_WIDTH_FOR_TAG) {
    const values = { status: status.text, description }
    return (
      <LinkRow
        {...rowProps}
        description={t('settings.statusAndDescription', values)}
      />
    )
  }
  return (
    <LinkRow
      {...rowProps}
      description={description}
      trailing={status && <Tag {...status} />}
    />
  )
}
