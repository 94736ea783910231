import { useEffect, useEffectEvent } from 'react'

/** Calls `callback` after `delayMs`. A new `restartKey` starts the delay again. */
export function useTimeout(callback: () => void, delayMs: number, restartKey: unknown): void {
  const handleTimeout = useEffectEvent(callback)
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), delayMs)
    return () => clearTimeout(timer)
  }, [delayMs, restartKey])
}
