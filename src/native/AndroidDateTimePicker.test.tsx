import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { render, screen } from '@testing-library/react-native'

import { AndroidDateTimePicker } from './AndroidDateTimePicker'

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}))

const EXAM_DATE = new Date(2027, 4, 2)
const props = {
  mode: 'date',
  label: 'Exam date',
  value: new Date(2027, 0, 9),
  onChange: jest.fn(),
  onClose: jest.fn(),
}

function getDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
}

beforeEach(async () => {
  jest.clearAllMocks()
  await render(<AndroidDateTimePicker {...props} />)
})

it('reports the confirmed value to the latest onChange', async () => {
  const onChange = jest.fn()
  await screen.rerender(<AndroidDateTimePicker {...props} onChange={onChange} />)

  getDialogOptions().onValueChange({}, EXAM_DATE)

  expect(onChange).toHaveBeenCalledWith(EXAM_DATE)
})

it.each(['onValueChange', 'onDismiss', 'onError'])('closes after %s', (handlerName) => {
  getDialogOptions()[handlerName]({}, EXAM_DATE)

  expect(props.onClose).toHaveBeenCalledTimes(1)
})

it('reports no value when dismissed', () => {
  getDialogOptions().onDismiss()

  expect(props.onChange).not.toHaveBeenCalled()
})

it('does not reset the dialog on a re-render', async () => {
  await screen.rerender(<AndroidDateTimePicker {...props} onChange={jest.fn()} />)

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
})

it('dismisses the dialog on unmount', async () => {
  await screen.unmount()

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date')
})
