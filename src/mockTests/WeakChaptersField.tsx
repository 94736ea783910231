import { use, useRef, useState } from 'react'
import type { ComponentRef, ReactNode } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import { ChaptersField } from '../syllabus/ChaptersField'
import { SPACING } from '../theme/scales'
import { Button } from '../ui/Button'
import { FormScrollerContext } from '../ui/formScroller'
import type { MockTestValues } from './mockTestForm'

interface WeakChaptersFieldProps {
  form: UseFormReturn<MockTestValues>
  testChapterIds: string[] | undefined
}

/** The long chapter picker stays behind a button until the test has weak chapters. */
export function WeakChaptersField({ form, testChapterIds }: WeakChaptersFieldProps): ReactNode {
  const formScroller = use(FormScrollerContext)
  const viewRef = useRef<ComponentRef<typeof View>>(null)
  const hasScrolledRef = useRef(false)
  const [hasInitialChapters] = useState(form.getValues('weakChapterIds').length > 0)
  const [isAdding, setIsAdding] = useState(false)

  // The scroll view is too short to reach the picker until the picker has been laid out.
  function scrollOnFirstLayout(): void {
    if (!isAdding || hasScrolledRef.current || !viewRef.current) return
    hasScrolledRef.current = true
    void formScroller?.scrollToView(viewRef.current)
  }

  if (!hasInitialChapters && !isAdding) {
    return (
      <Button
        variant="tonal"
        size="small"
        icon="add"
        label="Add weak chapters"
        onPress={() => setIsAdding(true)}
      />
    )
  }
  return (
    <View ref={viewRef} onLayout={scrollOnFirstLayout} style={styles.field}>
      <ChaptersField
        form={form}
        name="weakChapterIds"
        label="Chapters that cost you marks"
        candidateIds={testChapterIds}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: SPACING.md },
})
