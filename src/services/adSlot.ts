export type AdPlacement = 'syllabus' | 'analytics'

export interface Ad {
  title: string
  body: string
}

export interface AdSlot {
  /** Resolves to `null` when there is nothing to show. */
  loadAd(placement: AdPlacement): Promise<Ad | null>
}
