import type { ReactNode } from 'react'

import { useAccount, useAccountState } from '../../state/hooks'
import { Snackbar } from '../../ui/Snackbar'

export function AccountSnackbar(): ReactNode {
  const { store } = useAccount()
  const message = useAccountState((state) => state.snackbar)
  return (
    message && <Snackbar message={message} onDismiss={() => store.setState({ snackbar: null })} />
  )
}
