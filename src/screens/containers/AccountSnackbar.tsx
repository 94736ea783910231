import type { ReactNode } from 'react'

import { useAccount, useAccountState } from '../../state/hooks'
import { dismissSnackbar } from '../../state/overlayActions'
import { Snackbar } from '../../ui/Snackbar'

export function AccountSnackbar(): ReactNode {
  const account = useAccount()
  const message = useAccountState((state) => state.snackbar)
  return message && <Snackbar message={message} onDismiss={() => dismissSnackbar(account)} />
}
