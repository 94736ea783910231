import type { AdSlot } from './adSlot'
import type { Billing } from './billing'
import type { DatabaseFiles } from './databaseFiles'
import type { DateTimePicker } from './dateTimePicker'
import type { AppLifecycle, Clock, Random, SystemAppearance } from './device'
import type { FileExporter } from './fileExporter'
import type { GoogleSignIn } from './googleSignIn'
import type { Network } from './network'
import type { Notifier } from './notifier'
import type { PhotoPicker } from './photoPicker'
import type { SecureStorage } from './secureStorage'

/** Everything outside the app's own code. An entry point chooses the implementations. */
export interface Services {
  /** The server's origin, without a trailing slash. */
  apiUrl: string
  appVersion: string
  adSlot: AdSlot
  appearance: SystemAppearance
  billing: Billing
  clock: Clock
  databaseFiles: DatabaseFiles
  DateTimePicker: DateTimePicker
  fileExporter: FileExporter
  googleSignIn: GoogleSignIn
  lifecycle: AppLifecycle
  network: Network
  notifier: Notifier
  photoPicker: PhotoPicker
  random: Random
  secureStorage: SecureStorage
  /** Opens the page on which a denied permission can be granted. */
  openSystemSettings(): Promise<void>
}
