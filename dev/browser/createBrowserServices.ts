import { createNativeServices } from '../../src/native/createNativeServices'
import type { Services } from '../../src/services/services'
import { createFakeNotifier } from '../fakes/fakeNotifier'
import { BrowserDateTimePicker } from './BrowserDateTimePicker'
import { browserFileExporter } from './browserFileExporter'
import { browserPhotoPicker } from './browserPhotoPicker'
import { browserDatabaseFiles, browserSecureStorage } from './browserStorage'

/** Replaces what has no browser version. Nothing stored in the preview is encrypted. */
export function createBrowserServices(apiUrl: string): Services {
  // A multiline input grows with its text on a phone, but not in a browser.
  document.styleSheets[0]?.insertRule('textarea { field-sizing: content }')
  return {
    ...createNativeServices(apiUrl),
    appearance: {
      setColorScheme(colorScheme) {
        document.documentElement.style.colorScheme =
          colorScheme === 'system' ? 'light dark' : colorScheme
      },
    },
    databaseFiles: browserDatabaseFiles,
    DateTimePicker: BrowserDateTimePicker,
    fileExporter: browserFileExporter,
    notifier: createFakeNotifier(),
    photoPicker: browserPhotoPicker,
    secureStorage: browserSecureStorage,
    openSystemSettings: async () => alert('A phone opens its settings for Smaran here.'),
  }
}
