import type { Services } from '../../src/services/services'
import { closeApp } from '../../src/state/authActions'
import { buyPremium } from '../../src/state/premiumActions'
import { toLocalDate } from '../../src/time/localDate'
import { createFakeBilling } from '../fakes/fakeBilling'
import { createFakeClock } from '../fakes/fakeClock'
import { createFakeGoogleSignIn } from '../fakes/fakeGoogleSignIn'
import { createFakeNetwork } from '../fakes/fakeNetwork'
import { createFakeNotifier } from '../fakes/fakeNotifier'
import { createFakeSecureStorage } from '../fakes/fakeSecureStorage'
import { startHeadlessApp } from '../headlessApp'
import { recordSampleHistory } from './sampleHistory'

export interface SampleAccount {
  name: string
  title: string
  description: string
  /** `null` for an account without history. */
  tier: 'free' | 'premium' | null
}

export const SAMPLE_ACCOUNTS: SampleAccount[] = [
  {
    name: 'Aspirant',
    title: 'New student',
    description: 'Starts with nothing recorded',
    tier: null,
  },
  {
    name: 'Aspirant (free)',
    title: 'Free student',
    description: 'Three months of history',
    tier: 'free',
  },
  {
    name: 'Aspirant (premium)',
    title: 'Premium student',
    description: 'Three months of history',
    tier: 'premium',
  },
]

/** Acts as the student's previous phone: records a history and syncs it, unless one exists. */
export async function seedSampleAccount(services: Services, sample: SampleAccount): Promise<void> {
  const today = toLocalDate(services.clock.now())
  const clock = createFakeClock(today)
  const network = createFakeNetwork(services.network)
  const { app, account } = await startHeadlessApp({
    ...services,
    billing: createFakeBilling(services),
    clock,
    googleSignIn: createFakeGoogleSignIn(sample.name),
    network,
    notifier: createFakeNotifier(),
    secureStorage: createFakeSecureStorage(),
  })

  if (account.store.getState().profile.examDate === null) {
    if (sample.tier === 'premium') await buyPremium(account)
    await account.jobs.sync.runNow()
    network.setOnline(false)
    await recordSampleHistory(account, clock, today)
    network.setOnline(true)
    await account.jobs.sync.runNow()
  }
  await closeApp(app)
}
