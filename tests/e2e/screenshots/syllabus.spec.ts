import { recordSampleHistory } from '../../../dev/samples/sampleHistory'
import { screenshotTest as test } from '../support/fixtures'

const NOTEBOOK_HTML = `<body style="margin: 40px; background: ivory; color: navy; font: italic 30px/2.4 serif">
  <u>Impulse</u><br>J = F Δt<br>J = Δp = mv − mu<br>Area under the F–t graph<br>Unit: N s</body>`

test('syllabus and search', async ({ phone, captureScreen }) => {
  await phone.openAccount(recordSampleHistory)
  await phone.openTab('Syllabus')
  await captureScreen('syllabus')
  await phone.pressControl('Class 12', 'radio')
  await captureScreen('syllabus-class-12')
  await phone.pressControl('Botany', 'radio')
  await phone.pressControl(/^Molecular Basis of Inheritance,/)
  await captureScreen('chapter')
  await phone.pressControl(/^DNA replication/)
  await phone.getControl('Notes', 'textbox').waitFor()
  await captureScreen('topic')
  await phone.pressControl('Start timer')
  await phone.getControl('Pause').waitFor()
  await phone.advanceMinutes(42)
  await phone.pressControl('Pause')
  await phone.getControl('Resume').waitFor()
  await captureScreen('topic-timer-paused')
  await phone.pressControl('Stop')
  await phone.waitForSnackbarTimeout()
  await phone.openTab('Syllabus')
  await phone.pressControl('Search')
  await captureScreen('search-empty')
  await phone.fillField('Search topics', 'cycle')
  await captureScreen('search')
  await phone.fillField('Search topics', 'zzz')
  await captureScreen('search-no-match')
})

test('completing topics', async ({ phone, captureScreen }) => {
  await phone.openAccount()
  await phone.pressControl(/^Already studied/)
  await phone.pressControl('All of Physics', 'checkbox')
  await phone.pressControl(/^Chemistry/)
  await phone.pressControl('Equilibrium', 'checkbox')
  await captureScreen('prior-study')
  await phone.pressControl('Back')
  await captureScreen('discard-sheet')
  await phone.closeSheet('Discard')

  await phone.openChapter('Laws of Motion')
  await phone.disableLongTimeouts()
  await phone.pressControl(/^Impulse/, 'checkbox')
  await phone.getControl('Undo').waitFor()
  await captureScreen('chapter-snackbar')
  await phone.pressControl('Chapter actions')
  await captureScreen('chapter-menu')
  await phone.closeSheet(/^Tick the whole chapter/)
  await phone.getText('You reached level 2').waitFor()
  await captureScreen('level-celebration')
  await phone.openChapter('Units and Measurement')
  await phone.pressControl('Chapter actions')
  await phone.closeSheet(/^Tick the whole chapter/)
  await phone.getText('Chapter complete').waitFor()
  await captureScreen('chapter-celebration')
})

test('notes and photos', async ({ page, phone, captureScreen }) => {
  await page.setContent(NOTEBOOK_HTML)
  const jpegBase64 = (
    await page.screenshot({ type: 'jpeg', clip: { x: 0, y: 0, width: 390, height: 520 } })
  ).toString('base64')
  await phone.openAccount()
  await phone.openChapter('Laws of Motion')
  await phone.pressControl(/^Impulse/)
  await page.evaluate((photo) => {
    smaran.photoPicker.pickPhoto = async () => ({ status: 'picked', jpegBase64: photo })
  }, jpegBase64)
  await phone.setOnline(false)
  await phone.fillField(
    'Notes',
    'आवेग = बल × समय। संवेग में परिवर्तन ही आवेग है।\nJ = FΔt = Δp, the area under the F–t graph.',
  )
  await phone.pressControl('Add photo from gallery')
  await phone.getText(/^Saved/).waitFor()
  await captureScreen('topic-notes')
  await phone.pressControl(/^Photo 1/)
  await captureScreen('photo-viewer')
  await phone.pressControl('Delete photo')
  await captureScreen('photo-delete-sheet')
  await phone.closeSheet('Delete')

  await page.evaluate(() => {
    smaran.photoPicker.pickPhoto = async () => ({ status: 'permission_denied' })
  })
  await phone.disableLongTimeouts()
  await phone.pressControl('Take photo')
  await captureScreen('topic-camera-denied')
})
