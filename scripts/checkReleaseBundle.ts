// Checks the output of `expo export --source-maps`. Run through `npm run check:bundle`.
import assert from 'node:assert/strict'
import { globSync, readFileSync, statSync } from 'node:fs'

const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests|benchmarks|scripts)\/|^\/src\/.*\.test\./

for (const platform of ['android', 'ios']) {
  const [bundlePath] = globSync(`dist/_expo/static/js/${platform}/*.hbc`)
  assert(bundlePath, `dist/ has no Hermes bundle for ${platform}`)

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'))
  assert(sources.includes('/App.tsx'), `the ${platform} source map does not list /App.tsx`)
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  )

  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2)
  console.log(`${platform}: ${megabytes} MB, ${sources.length} modules, no development source`)
}
