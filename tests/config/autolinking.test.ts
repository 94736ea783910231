import { execSync } from 'node:child_process'
import { expect, it } from 'vitest'

function runAutolinking(command: string, projectDirectory: string) {
  const commandLine = `npx expo-modules-autolinking ${command} --platform android --json`
  return JSON.parse(execSync(commandLine, { cwd: projectDirectory, encoding: 'utf8' }))
}

function listLinkedPackages(projectDirectory: string) {
  const { modules } = runAutolinking('resolve', projectDirectory)
  const { dependencies } = runAutolinking('react-native-config', projectDirectory)
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)]
}

const releasePackages = listLinkedPackages('.')

it('links every native package of the release into the development build', () => {
  expect(listLinkedPackages('dev')).toEqual(expect.arrayContaining(releasePackages))
})

it('keeps the development client out of the release', () => {
  expect(releasePackages).not.toContain('expo-dev-client')
})
