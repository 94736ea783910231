import { useEffect, useEffectEvent, useState } from 'react'
import { Keyboard } from 'react-native'

import { DURATIONS_MS } from '../../theme/scales'

export interface SheetController {
  isClosing: boolean
  close(): void
}

/** A sheet is open while mounted. `close` plays the exit animation, then calls `onClosed`. */
export function useSheet(onClosed: () => void): SheetController {
  const [isClosing, setIsClosing] = useState(false)
  const handleClosed = useEffectEvent(onClosed)

  useEffect(() => {
    if (!isClosing) return
    Keyboard.dismiss()
    const timer = setTimeout(() => handleClosed(), DURATIONS_MS.move)
    return () => clearTimeout(timer)
  }, [isClosing])

  return { isClosing, close: () => setIsClosing(true) }
}
