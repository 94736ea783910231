import { fireEvent, render, screen } from '@testing-library/react-native'

import { DARK_THEME } from '../theme/themes'
import { ThemeContext } from '../theme/useTheme'
import { IosDateTimePicker } from './IosDateTimePicker'

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker')

const EXAM_DATE = new Date(2027, 4, 2)
const props = {
  mode: 'date',
  label: 'Exam date',
  value: new Date(2027, 0, 9),
  onChange: jest.fn(),
  onClose: jest.fn(),
}

beforeEach(async () => {
  jest.clearAllMocks()
  await render(
    <ThemeContext value={DARK_THEME}>
      <IosDateTimePicker {...props} />
    </ThemeContext>,
  )
})

it('reports the selected value', async () => {
  await fireEvent(screen.getByLabelText('Exam date'), 'valueChange', {}, EXAM_DATE)

  expect(props.onChange).toHaveBeenCalledWith(EXAM_DATE)
})

it('stays open after a change', async () => {
  await fireEvent(screen.getByLabelText('Exam date'), 'valueChange', {}, EXAM_DATE)

  expect(props.onClose).not.toHaveBeenCalled()
})

it('follows the theme of the app', () => {
  expect(screen.getByLabelText('Exam date')).toHaveProp('themeVariant', 'dark')
})
