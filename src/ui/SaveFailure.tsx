import type { ReactNode } from 'react'

import { Callout } from './Callout'

/** For sheets and screens where the snackbar is not visible. */
export function SaveFailure(): ReactNode {
  return (
    <Callout
      tone="danger"
      icon="alert-circle"
      message="That could not be saved. Check that your phone has free space, then try again."
    />
  )
}
