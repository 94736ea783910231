import { recordSampleHistory } from '../../../dev/samples/sampleHistory'
import { screenshotTest as test } from '../support/fixtures'

test('syllabus and search', async ({ phone, capture }) => {
  await phone.openAccount(recordSampleHistory)
  await phone.openTab('Syllabus')
  await capture('syllabus')
  await phone.tap('Class 12', 'radio')
  await capture('syllabus-class-12')
  await phone.tap('Botany', 'radio')
  await phone.tap(/^Molecular Basis of Inheritance,/)
  await capture('chapter')
  await phone.tap(/^DNA replication/)
  await phone.getControl('Notes', 'textbox').waitFor()
  await capture('topic')
  await phone.openTab('Syllabus')
  await phone.tap('Search')
  await capture('search-empty')
  await phone.fillField('Search topics', 'cycle')
  await capture('search')
  await phone.fillField('Search topics', 'zzz')
  await capture('search-no-match')
})

test('completing topics', async ({ phone, capture }) => {
  await phone.openAccount()
  await phone.tap(/^Already studied/)
  await phone.tap('All of Physics', 'checkbox')
  await phone.tap(/^Chemistry/)
  await phone.tap('Equilibrium', 'checkbox')
  await capture('prior-study')
  await phone.tap('Back')
  await capture('discard-sheet')
  await phone.closeSheet('Discard')

  await phone.openChapter('Laws of Motion')
  await phone.disableLongTimeouts()
  await phone.tap(/^Impulse/, 'checkbox')
  await phone.getControl('Undo').waitFor()
  await capture('chapter-snackbar')
  await phone.tap('Chapter actions')
  await capture('chapter-menu')
  await phone.closeSheet(/^Tick the whole chapter/)
  await phone.getText('You reached level 2').waitFor()
  await capture('chapter-celebration')
})

test('notes and photos', async ({ page, phone, capture }) => {
  await phone.openAccount()
  const jpegBase64 = (await page.screenshot({ type: 'jpeg' })).toString('base64')
  await phone.openChapter('Laws of Motion')
  await phone.tap(/^Impulse/)
  await page.evaluate((photo) => {
    smaran.photoPicker.pickPhoto = async () => ({ status: 'picked', jpegBase64: photo })
  }, jpegBase64)
  await phone.setOnline(false)
  await phone.fillField(
    'Notes',
    'आवेग = बल × समय। संवेग में परिवर्तन ही आवेग है।\nJ = FΔt = Δp, the area under the F–t graph.',
  )
  await phone.tap('Add photo from gallery')
  await phone.getText(/^Saved/).waitFor()
  await capture('topic-notes')
  await phone.tap(/^Photo 1/)
  await capture('photo-viewer')
  await phone.tap('Delete photo')
  await capture('photo-delete-sheet')
  await phone.closeSheet('Delete')

  await page.evaluate(() => {
    smaran.photoPicker.pickPhoto = async () => ({ status: 'permission_denied' })
  })
  await phone.disableLongTimeouts()
  await phone.tap('Take photo')
  await capture('topic-camera-denied')
})
