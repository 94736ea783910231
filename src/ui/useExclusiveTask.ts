import { useRef, useState } from 'react'

type RunTask<Name> = (name: Name, task: () => Promise<void>) => Promise<void>

/** Returns the running task's name, and a function that starts a task unless one is running. */
export function useExclusiveTask<Name>(): [Name | null, RunTask<Name>] {
  const [activeName, setActiveName] = useState<Name | null>(null)
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false)

  async function runTask(name: Name, task: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return
    isRunningRef.current = true
    setActiveName(name)
    try {
      await task()
    } finally {
      isRunningRef.current = false
      setActiveName(null)
    }
  }

  return [activeName, runTask]
}
