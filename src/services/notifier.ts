import type { Timestamp } from '../time/localDate'
import type { Unsubscribe } from './device'

/** `undetermined` means that a prompt can still be shown; `denied` needs the system settings. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied'

export interface Reminder {
  id: string
  at: Timestamp
  title: string
  body: string
}

export interface Notifier {
  /** Replaces a pending notification that has the same `id`. */
  schedule(id: string, at: Timestamp, title: string, body: string): Promise<void>
  cancel(id: string): Promise<void>
  listScheduled(): Promise<Reminder[]>
  /** Never prompts. */
  permission(): Promise<NotificationPermission>
  requestPermission(): Promise<NotificationPermission>
  /** Reports each tap once, including the tap that launched the app. */
  subscribeToTaps(listener: (id: string) => void): Unsubscribe
}
