import type { NotificationPermission, Notifier, Reminder } from '../../src/services/notifier'
import { createEmitter } from './emitter'

export interface FakeNotifier extends Notifier {
  currentPermission: NotificationPermission
  /** What the student answers when prompted. */
  promptResult: NotificationPermission
  promptCount: number
  emitTap(id: string): void
}

export function createFakeNotifier(): FakeNotifier {
  const notificationsById = new Map<string, Reminder>()
  const taps = createEmitter<string>()
  const notifier: FakeNotifier = {
    currentPermission: 'granted',
    promptResult: 'granted',
    promptCount: 0,
    emitTap: taps.emit,
    subscribeToTaps: taps.subscribe,
    async schedule(id, at, title, body) {
      notificationsById.set(id, { id, at, title, body })
    },
    async cancel(id) {
      notificationsById.delete(id)
    },
    listScheduled: async () => [...notificationsById.values()],
    permission: async () => notifier.currentPermission,
    async requestPermission() {
      notifier.promptCount += 1
      notifier.currentPermission = notifier.promptResult
      return notifier.currentPermission
    },
  }
  return notifier
}
