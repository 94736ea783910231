import type { ReactNode } from 'react'

import { SUBJECT_ICONS } from '../syllabus/subjectIcons'
import { Button } from '../ui/Button'
import { IconTile } from '../ui/IconTile'
import { ListRow } from '../ui/ListRow'
import { Pill } from '../ui/Pill'
import type { WeakArea } from './weakAreas'

interface WeakAreaRowProps {
  area: WeakArea
  isPlanned: boolean
  onPlan(): void
}

export function WeakAreaRow({ area, isPlanned, onPlan }: WeakAreaRowProps): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon={SUBJECT_ICONS[area.subjectId]} tone={area.subjectId} />}
      title={area.title}
      detail={area.reason}
      trailingControl={
        isPlanned ? (
          <Pill icon="checkmark" label="Planned" />
        ) : (
          <Button
            variant="tonal"
            size="small"
            label="Plan"
            accessibilityLabel={`Plan ${area.title}`}
            onPress={onPlan}
          />
        )
      }
    />
  )
}
