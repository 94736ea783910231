import { Platform } from 'react-native'

export const STORE_NAME = Platform.OS === 'ios' ? 'App Store' : 'Play Store'
