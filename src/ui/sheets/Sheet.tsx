import type { ReactNode } from 'react'

import { ModalLayer } from './ModalLayer'
import { SheetPanel } from './SheetPanel'
import type { SheetPanelProps } from './SheetPanel'

interface SheetProps extends SheetPanelProps {
  /** A second panel drawn on top, since iOS cannot reliably swap one modal for another. */
  overlay?: ReactNode
}

/** Android's Back button calls `controller.close`, as do the scrim, the close button and a drag. */
export function Sheet({ overlay, ...panelProps }: SheetProps): ReactNode {
  return (
    <ModalLayer onRequestClose={panelProps.controller.close}>
      <SheetPanel {...panelProps} isCovered={Boolean(overlay)} />
      {overlay}
    </ModalLayer>
  )
}
