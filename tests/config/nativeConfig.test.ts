import { execSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { AndroidConfig } from 'expo/config-plugins'
import { beforeAll, describe, expect, it } from 'vitest'

let android
let ios

function readCommandJson(command) {
  return JSON.parse(execSync(command, { encoding: 'utf8', stdio: 'pipe' }))
}

/** The manifests that Gradle merges into the app's own. Introspection leaves them out. */
async function readLibraryManifests() {
  const { modules } = readCommandJson('npx expo-modules-autolinking resolve -p android --json')
  const { dependencies } = readCommandJson(
    'npx expo-modules-autolinking react-native-config -p android --json',
  )
  const projects = [
    ...modules.flatMap((module) => module.projects),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ]
  const manifestPaths = projects
    .map((project) => join(project.sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
  return Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync))
}

function getPermissions({ manifest }) {
  return (manifest['uses-permission'] ?? []).map(({ $ }) => ({
    name: $['android:name'],
    isBlocked: $['tools:node'] === 'remove',
  }))
}

function getApplicationAttribute(name) {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest).$[name]
}

beforeAll(() => {
  const { modResults } = readCommandJson('npx expo config --type introspect --json')._internal
  android = modResults.android
  ios = modResults.ios
}, 120_000)

describe('Android', () => {
  it('builds SQLite with SQLCipher', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'expo.sqlite.useSQLCipher',
      value: 'true',
    })
  })

  it('disables backup', () => {
    expect(getApplicationAttribute('android:allowBackup')).toBe('false')
  })

  it('disables cleartext traffic', () => {
    expect(getApplicationAttribute('android:usesCleartextTraffic')).toBe('false')
  })

  it('declares only the permissions in use, library manifests included', async () => {
    const permissions = [android.manifest, ...(await readLibraryManifests())].flatMap(
      getPermissions,
    )
    const declaredNames = new Set(permissions.map(({ name }) => name))
    const blockedNames = new Set(
      permissions.filter(({ isBlocked }) => isBlocked).map(({ name }) => name),
    )

    expect([...declaredNames.difference(blockedNames)].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
      // The camera needs this on Android 9 and earlier. Later versions never ask for it.
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ])
  })

  // Gradle downloads these libraries, so their manifests are not in node_modules.
  it.each([
    ['android.permission.USE_BIOMETRIC', 'androidx.biometric'],
    ['android.permission.READ_APP_BADGE', 'ShortcutBadger'],
    ['com.google.android.c2dm.permission.RECEIVE', 'firebase-messaging'],
    ['com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE', 'installreferrer'],
  ])('blocks %s, which %s declares', (name) => {
    expect(getPermissions(android.manifest)).toContainEqual({ name, isBlocked: true })
  })
})

describe('iOS', () => {
  it('builds SQLite with SQLCipher', () => {
    expect(ios.podfileProperties['expo.sqlite.useSQLCipher']).toBe('true')
  })

  it('disables cleartext traffic to the internet', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false)
  })

  it('has no push notification entitlement', () => {
    expect(ios.entitlements).not.toHaveProperty('aps-environment')
  })

  it('describes only the permissions in use', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))

    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      // Added by expo-dev-launcher, whose build phase removes it from a release build.
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ])
  })
})
