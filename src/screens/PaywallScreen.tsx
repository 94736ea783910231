import { useState } from 'react'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { BenefitList } from '../premium/BenefitList'
import { PurchasePanel } from '../premium/PurchasePanel'
import { useAccount, useAccountState } from '../state/hooks'
import { buyPremium, restorePremium } from '../state/premiumActions'
import { selectIsPremium } from '../state/selectors'
import { preventLineBreaks } from '../text/preventLineBreaks'
import { SPACING } from '../theme/scales'
import { formatDate } from '../time/formatDate'
import { toLocalDate } from '../time/localDate'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { Callout } from '../ui/Callout'
import { HeroCard } from '../ui/HeroCard'
import { IconButton } from '../ui/IconButton'
import { Logo } from '../ui/Logo'
import { Row } from '../ui/Row'
import { Screen } from '../ui/Screen'
import { useIsLargeText, useIsNarrow } from '../ui/useIsNarrow'
import { LegalLink } from './containers/LegalLink'
import { useRouter } from './useRouter'

export function PaywallScreen(): ReactNode {
  const account = useAccount()
  const router = useRouter()
  const isNarrow = useIsNarrow()
  const isLargeText = useIsLargeText()
  const isPremium = useAccountState(selectIsPremium)
  const isOnline = useAccountState((state) => state.isOnline)
  const { premiumExpiresAt, unverifiedReceipt } = useAccountState((state) => state.localState)
  const [premiumTitle] = useState(isPremium ? 'You have Premium' : 'Welcome to Premium')

  const footer = (
    <>
      {isPremium && premiumExpiresAt ? (
        <>
          <Callout
            isAnnounced
            icon="checkmark-circle"
            message={`Paid until ${formatDate(toLocalDate(premiumExpiresAt), 'dayMonthYear')}. It renews then, unless cancelled in the store where you bought it.`}
          />
          <Button label="Continue" onPress={router.goBack} />
        </>
      ) : (
        <PurchasePanel
          billing={account.services.billing}
          isOnline={isOnline}
          hasUnverifiedPurchase={unverifiedReceipt !== null}
          onBuy={() => buyPremium(account)}
          onRestore={() => restorePremium(account)}
          onClose={router.goBack}
        />
      )}
      <Row gap="lg" justify="center">
        <LegalLink page="terms" />
        <LegalLink page="privacy" />
      </Row>
    </>
  )
  return (
    <Screen
      actions={<IconButton icon="close" label="Close" onPress={router.goBack} />}
      footer={!isLargeText && footer}
    >
      <HeroCard style={styles.hero}>
        {!isNarrow && <Logo size={52} />}
        <AppText role="heading" variant="figure" color="onHero" isCentered>
          {isPremium ? premiumTitle : 'Smaran Premium'}
        </AppText>
        <AppText color="onHero" isCentered>
          Your whole preparation, {preventLineBreaks('kept and measured.')}
        </AppText>
      </HeroCard>
      <BenefitList />
      {isLargeText && footer}
    </Screen>
  )
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingVertical: SPACING.xl },
})
