import type { Timestamp } from '../time/localDate'

export type Unsubscribe = () => void

export interface Clock {
  now(): Timestamp
}

export interface Random {
  createUuid(): string
  /** Cryptographically secure. */
  createBytes(byteCount: number): Promise<Uint8Array>
}

export interface AppLifecycle {
  /** Reports each move to the foreground (`true`) or away from it (`false`). */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe
}

export interface SystemAppearance {
  /** Themes native views, such as pickers and the keyboard. */
  setColorScheme(colorScheme: 'system' | 'light' | 'dark'): void
}
