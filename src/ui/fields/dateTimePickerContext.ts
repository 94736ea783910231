import { createContext } from 'react'

import type { DateTimePicker } from '../../services/dateTimePicker'

export const DateTimePickerContext = createContext<{ DateTimePicker: DateTimePicker } | null>(null)
