// Writes the licences of the software that ships in the app. Run from the project root.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { sortBy, uniq, uniqBy } from 'es-toolkit'

import { listBundledPackageDirectories } from './licenses/bundledPackages'
import { parseLicenseText } from './licenses/licenseText'
import type { LicenseText } from './licenses/licenseText'

interface PackageManifest {
  name: string
  license: string
  author?: string | { name: string }
  dependencies?: Record<string, string>
}

interface LicenseEntry extends LicenseText {
  name: string
  license: string
}

const OUTPUT_PATH = 'assets/licenses.generated.json'
const TEXT_DIRECTORY = 'scripts/licenses/texts'

// Fonts and native libraries that packages embed under a licence of their own.
const EMBEDDED_ENTRIES: LicenseEntry[] = [
  {
    name: 'IBM Plex Sans',
    license: 'OFL-1.1',
    ...readLicenseText('node_modules/@expo-google-fonts/ibm-plex-sans/LICENSE_FONT'),
  },
  {
    name: 'Ionicons',
    license: 'MIT',
    ...readLicenseText(`${TEXT_DIRECTORY}/MIT.txt`),
    copyright: 'Copyright (c) 2015-present Ionic (http://ionic.io/)',
  },
  {
    name: 'OpenSSL',
    license: 'Apache-2.0',
    ...readLicenseText(`${TEXT_DIRECTORY}/Apache-2.0.txt`),
    copyright: 'Copyright (c) The OpenSSL Project Authors',
  },
  {
    name: 'SQLCipher',
    license: 'BSD-3-Clause',
    ...readLicenseText(`${TEXT_DIRECTORY}/SQLCipher.txt`),
  },
]

function readLicenseText(path: string): LicenseText {
  return parseLicenseText(readFileSync(path, 'utf8'))
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'))
}

function formatAuthorCopyright({ author, name }: PackageManifest): string {
  const authorName = typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : author?.name
  return `Copyright (c) ${authorName || `the ${name} authors`}`
}

/** A package that publishes no licence file gets the standard text of its declared licence. */
function readPackageEntry(directory: string): LicenseEntry {
  const manifest = readManifest(directory)
  const { name, license } = manifest
  const fileName = readdirSync(directory)
    .sort()
    .find((entry) => /^licen[cs]e/i.test(entry))
  const { copyright, text } = readLicenseText(
    fileName ? `${directory}/${fileName}` : `${TEXT_DIRECTORY}/${license}.txt`,
  )
  return { name, license, copyright: copyright || formatAuthorCopyright(manifest), text }
}

function generateLicenses(): void {
  // A direct dependency can ship native code without any module in the bundle.
  const dependencyNames = Object.keys(readManifest('.').dependencies ?? {})
  const directories = [
    ...dependencyNames.map((name) => `node_modules/${name}`),
    ...listBundledPackageDirectories().sort(),
  ]
  const packageEntries = uniqBy(directories.map(readPackageEntry), ({ name }) => name)
  const entries = [...EMBEDDED_ENTRIES, ...sortBy(packageEntries, ['name'])]

  const texts = uniq(entries.map(({ text }) => text))
  const packages = entries.map(({ text, ...entry }) => ({
    ...entry,
    textIndex: texts.indexOf(text),
  }))
  writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, texts }, null, 2)}\n`)
}

generateLicenses()
