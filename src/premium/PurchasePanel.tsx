import { useEffect, useState } from 'react'
import type { ReactNode } from 'react'
import { Platform } from 'react-native'

import type { Billing, Offer } from '../services/billing'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { Callout } from '../ui/Callout'
import type { CalloutProps } from '../ui/Callout'
import { useExclusiveTask } from '../ui/useExclusiveTask'
import type { PurchaseOutcome } from './purchaseOutcome'

const STORE_NAME = Platform.OS === 'ios' ? 'App Store' : 'Play Store'

const NOTICES: Record<PurchaseOutcome | 'offline', CalloutProps> = {
  verified: { icon: 'checkmark-circle', message: 'Premium is on. Thank you!' },
  unverified: {
    icon: 'time-outline',
    message:
      'Your payment went through. Premium starts as soon as we can confirm it, so there is no need to pay again.',
  },
  cancelled: {
    icon: 'information-circle-outline',
    message: 'Purchase cancelled. You were not charged.',
  },
  not_found: {
    icon: 'information-circle-outline',
    message: `There is no purchase to restore on this ${STORE_NAME} account.`,
  },
  unavailable: {
    icon: 'information-circle-outline',
    message: `The ${STORE_NAME} is not available right now, so try again later. The free plan keeps working.`,
  },
  offline: {
    tone: 'warning',
    icon: 'cloud-offline-outline',
    message: 'You are offline. Connect to buy or restore Premium.',
  },
  refused: {
    tone: 'danger',
    icon: 'alert-circle',
    message: `The ${STORE_NAME} declined the payment. Check your payment method and try again.`,
  },
  invalid: {
    tone: 'danger',
    icon: 'alert-circle',
    message: `The ${STORE_NAME} could not confirm this purchase. If you were charged, try Restore purchase.`,
  },
  other_account: {
    tone: 'danger',
    icon: 'alert-circle',
    message: 'This purchase belongs to another Smaran account. Sign in with that one to use it.',
  },
}

interface PurchasePanelProps {
  billing: Billing
  isOnline: boolean
  hasUnverifiedPurchase: boolean
  onBuy(): Promise<PurchaseOutcome>
  onRestore(): Promise<PurchaseOutcome>
  onClose(): void
}

export function PurchasePanel({
  billing,
  isOnline,
  hasUnverifiedPurchase,
  onBuy,
  onRestore,
  onClose,
}: PurchasePanelProps): ReactNode {
  const [offer, setOffer] = useState<Offer | 'loading' | null>('loading')
  const [activeRequest, runTask] = useExclusiveTask<'buy' | 'restore'>()
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null)

  useEffect(() => {
    if (!isOnline) return
    billing.getOffer().then(setOffer, (error: unknown) => {
      console.warn(error)
      setOffer(null)
    })
  }, [billing, isOnline])

  function runRequest(request: 'buy' | 'restore'): Promise<void> {
    const sendRequest = request === 'buy' ? onBuy : onRestore
    return runTask(request, () => sendRequest().then(setOutcome))
  }

  const isIdle = activeRequest === null
  const mayBeCharged = outcome === 'invalid'
  if (hasUnverifiedPurchase && isIdle) {
    return (
      <>
        <Callout isAnnounced {...NOTICES.unverified} />
        <Button label="Continue" onPress={onClose} />
      </>
    )
  }
  if (!isOnline) return <Callout isAnnounced {...NOTICES.offline} />
  if (offer === 'loading') {
    // The same rows as below, so that no button moves when the price arrives.
    return (
      <>
        <Button label="Getting the price" isBusy />
        <Button variant="tonal" label="Restore purchase" isDisabled />
        <AppText variant="detail" color="textSecondary" isCentered>
          Renews until you cancel.
        </AppText>
      </>
    )
  }
  if (offer === null) return <Callout isAnnounced {...NOTICES.unavailable} />
  return (
    <>
      {outcome && outcome !== 'unverified' && isIdle && (
        <Callout isAnnounced {...NOTICES[outcome]} />
      )}
      <Button
        variant={mayBeCharged ? 'tonal' : 'primary'}
        label={`Upgrade for ${offer.price} a ${offer.period}`}
        isBusy={activeRequest === 'buy'}
        isDisabled={!isIdle}
        onPress={() => runRequest('buy')}
      />
      <Button
        variant={mayBeCharged ? 'primary' : 'tonal'}
        label="Restore purchase"
        isBusy={activeRequest === 'restore'}
        isDisabled={!isIdle}
        onPress={() => runRequest('restore')}
      />
      <AppText variant="detail" color="textSecondary" isCentered>
        Renews every {offer.period} until you cancel.
      </AppText>
    </>
  )
}
