import { emptyAdSlot } from './emptyAdSlot'

it('has nothing to show', async () => {
  expect(await emptyAdSlot.loadAd('syllabus')).toBeNull()
})
