import { createStore } from 'zustand'

/** The number of mounted `ModalLayer`s. */
export const modalCountStore = createStore(() => 0)
