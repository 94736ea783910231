import { useNavigation } from '@react-navigation/native'
import type { NavigationProp } from '@react-navigation/native'
import { useMemo } from 'react'

import { useAccount } from '../state/hooks'
import { selectIsPremium } from '../state/selectors'
import type { Chapter, Topic } from '../syllabus/syllabus'
import type { RootParams, StackParams, TabScreenName } from './routes'

type Navigation = NavigationProp<RootParams & StackParams>
type TabTarget = {
  [Name in TabScreenName]: { screen: Name; params?: StackParams[Name] }
}[TabScreenName]

interface Router extends Pick<Navigation, 'navigate' | 'goBack' | 'setParams'> {
  /** Switches tab and shows that tab's first screen. */
  openTab(target: TabTarget): void
  openChapter(chapter: Chapter): void
  openTopic(topic: Topic): void
  /** Opens the Paywall instead for a student on the free plan. */
  openPremiumScreen(name: 'Intervals' | 'Export'): void
}

export function useRouter(): Router {
  const { navigate, goBack, isFocused, setParams } = useNavigation<Navigation>()
  const { store } = useAccount()
  return useMemo(
    () => ({
      navigate,
      goBack() {
        // The second tap of a double tap would otherwise leave the previous screen as well.
        if (isFocused()) goBack()
      },
      setParams,
      openTab: (target) =>
        navigate(
          'Tabs',
          { screen: `${target.screen}Tab`, params: { ...target, pop: true, merge: true } },
          { pop: true },
        ),
      openChapter: (chapter) => navigate('Chapter', { chapterId: chapter.id }, { pop: true }),
      openTopic: (topic) => navigate('Topic', { topicId: topic.id }),
      openPremiumScreen: (name) => navigate(selectIsPremium(store.getState()) ? name : 'Paywall'),
    }),
    [navigate, goBack, isFocused, setParams, store],
  )
}
