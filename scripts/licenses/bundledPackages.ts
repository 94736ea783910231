import { execSync } from 'node:child_process'
import { globSync, readFileSync } from 'node:fs'

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[]
}

const OUTPUT_DIRECTORY = 'dist/licenses'
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(.+\/node_modules\/)?(@[^/]+\/)?[^/]+/

/** Builds the Android and iOS bundles and returns the directory of each package in them. */
export function listBundledPackageDirectories(): string[] {
  execSync(
    `npx expo export -p android -p ios --source-maps --no-bytecode --no-minify --output-dir ${OUTPUT_DIRECTORY}`,
    { stdio: 'inherit' },
  )
  const sourcePaths = globSync(`${OUTPUT_DIRECTORY}/**/*.map`).flatMap((path) => {
    const sourceMap: IndexSourceMap = JSON.parse(readFileSync(path, 'utf8'))
    return sourceMap.sections.flatMap(({ map }) => map.sources)
  })
  return [
    ...new Set(sourcePaths.flatMap((path) => PACKAGE_DIRECTORY_PATTERN.exec(path)?.[0] ?? [])),
  ]
}
