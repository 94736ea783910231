import { createContext } from 'react'
import type { ComponentRef } from 'react'
import type { ScrollView, View } from 'react-native'

// Leaves the field and its label visible above the error.
const ERROR_TOP_OFFSET = 140

type ViewInstance = ComponentRef<typeof View>
type ScrollViewInstance = Pick<ComponentRef<typeof ScrollView>, 'scrollTo'>

interface FormScroller {
  setScrollView(view: ScrollViewInstance | null): void
  setContentView(view: ViewInstance | null): void
  /** Returns a function that removes `view`. */
  addErrorView(view: ViewInstance): () => void
  scrollToFirstError(): Promise<void>
  scrollToView(view: ViewInstance): Promise<void>
}

export const FormScrollerContext = createContext<FormScroller | null>(null)

export function createFormScroller(): FormScroller {
  const errorViews = new Set<ViewInstance>()
  let scrollView: ScrollViewInstance | null = null
  let contentView: ViewInstance | null = null

  function measureTop(view: ViewInstance): Promise<number> {
    return new Promise((resolve) => {
      if (contentView) view.measureLayout(contentView, (_left, top) => resolve(top))
    })
  }

  return {
    setScrollView(view) {
      scrollView = view
    },
    setContentView(view) {
      contentView = view
    },
    addErrorView(view) {
      errorViews.add(view)
      return () => void errorViews.delete(view)
    },
    async scrollToFirstError() {
      if (errorViews.size === 0) return
      const tops = await Promise.all([...errorViews].map(measureTop))
      scrollView?.scrollTo({ y: Math.max(0, Math.min(...tops) - ERROR_TOP_OFFSET) })
    },
    async scrollToView(view) {
      const top = await measureTop(view)
      scrollView?.scrollTo({ y: top })
    },
  }
}
