import type { ReactNode } from 'react'

import { SAVE_FAILED_MESSAGE } from '../text/saveFailedMessage'
import { Callout } from './Callout'

/** For sheets and screens where the snackbar is not visible. */
export function SaveFailure(): ReactNode {
  const { title, detail } = SAVE_FAILED_MESSAGE
  return <Callout tone="danger" icon="alert-circle" message={`${title}. ${detail}`} />
}
