import type { Account } from './account'

export function dismissSnackbar({ store }: Account): void {
  store.setState({ snackbar: null })
}

export function clearMilestone({ store }: Account): void {
  store.setState({ milestone: null })
}

export function closeTimerConfirmation({ store }: Account): void {
  store.setState({ timerToConfirm: null })
}

export function clearRequestedScreen({ store }: Account): void {
  store.setState({ requestedScreen: null })
}
