import type { ReactNode } from 'react'

import { THEME_OPTIONS } from '../profile/settingOptions'
import { useAccount, useAccountState } from '../state/hooks'
import { saveSetting } from '../state/profileActions'
import { selectProfile } from '../state/selectors'
import { AppText } from '../ui/AppText'
import { Row } from '../ui/Row'
import { Screen } from '../ui/Screen'
import { SectionHeader } from '../ui/SectionHeader'
import { SegmentedControl } from '../ui/SegmentedControl'
import { TextButton } from '../ui/TextButton'
import { AccountCard } from './containers/AccountCard'
import { DataSettings } from './containers/DataSettings'
import { LegalLink } from './containers/LegalLink'
import { StudySettings } from './containers/StudySettings'
import { useRouter } from './useRouter'

export function SettingsScreen(): ReactNode {
  const account = useAccount()
  const router = useRouter()
  const { theme } = useAccountState(selectProfile)
  return (
    <Screen title="Settings" onBack={router.goBack}>
      <AccountCard />
      <SectionHeader title="Appearance" />
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={theme}
        onChange={(value) => saveSetting(account, { name: 'theme', value })}
      />
      <StudySettings />
      <DataSettings />
      <Row gap="md" justify="center" canWrap>
        <AppText variant="detail" color="textSecondary">
          Smaran {account.services.appVersion}
        </AppText>
        <LegalLink page="privacy" />
        <LegalLink page="terms" />
        <TextButton label="Licences" isUnderlined onPress={() => router.navigate('Licenses')} />
      </Row>
    </Screen>
  )
}
