import { createContext } from 'react'
import type { ComponentRef } from 'react'
import type { ScrollView, View } from 'react-native'

// Leaves the field and its label visible above the error.
const ERROR_TOP_OFFSET = 140

type ViewInstance = ComponentRef<typeof View>
type ScrollViewInstance = Pick<ComponentRef<typeof ScrollView>, 'scrollTo'>

interface ErrorScroller {
  setScrollView(view: ScrollViewInstance | null): void
  setContentView(view: ViewInstance | null): void
  /** Returns a function that removes `view`. */
  addErrorView(view: ViewInstance): () => void
  scrollToFirstError(): Promise<void>
}

export const ErrorScrollerContext = createContext<ErrorScroller | null>(null)

export function createErrorScroller(): ErrorScroller {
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
  }
}
