import type { ReactNode } from 'react'

import { MockTestReport } from './containers/MockTestReport'
import type { ScreenProps } from './routes'

export function MockTestScreen({ route }: ScreenProps<'MockTest'>): ReactNode {
  return <MockTestReport testId={route.params.testId} />
}
