import { openBrowserAsync } from 'expo-web-browser'
import type { ReactNode } from 'react'

import { useApp } from '../../state/hooks'
import type { ColorName } from '../../theme/themes'
import { TextButton } from '../../ui/TextButton'

const PAGE_TITLES = { privacy: 'Privacy', terms: 'Terms' }

export function LegalLink({
  page,
  color,
}: {
  page: keyof typeof PAGE_TITLES
  color?: ColorName
}): ReactNode {
  const { apiUrl } = useApp().services
  return (
    <TextButton
      label={PAGE_TITLES[page]}
      color={color}
      isUnderlined
      onPress={() => openBrowserAsync(`${apiUrl}/${page}`)}
    />
  )
}
