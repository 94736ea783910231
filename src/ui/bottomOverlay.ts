import { createContext } from 'react'

/** The height of what floats over the bottom of a screen: tab bar, timer bar and snackbar. */
export const BottomOverlayContext = createContext(0)
