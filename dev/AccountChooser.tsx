import type { ReactNode } from 'react'
import { Modal, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { RADII, SPACING } from '../src/theme/scales'
import { LIGHT_THEME } from '../src/theme/themes'
import { AppText } from '../src/ui/AppText'
import { Button } from '../src/ui/Button'
import { ListRow } from '../src/ui/ListRow'
import { Spinner } from '../src/ui/Spinner'
import { chooserStore } from './devSignIn'
import { SAMPLE_ACCOUNTS } from './samples/sampleAccounts'

export function AccountChooser(): ReactNode {
  const state = useStore(chooserStore)
  if (state.step === 'hidden') return null
  return (
    <Modal transparent>
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <AppText variant="title">Choose a test account</AppText>
          {state.step === 'choosing' ? (
            <>
              {SAMPLE_ACCOUNTS.map((sample) => (
                <ListRow
                  key={sample.name}
                  title={sample.title}
                  detail={sample.description}
                  hasChevron
                  onPress={() => state.onChoose(sample)}
                />
              ))}
              <Button variant="tonal" label="Cancel" onPress={() => state.onChoose(null)} />
            </>
          ) : (
            <Spinner label="Creating sample history" />
          )}
        </View>
      </View>
    </Modal>
  )
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: LIGHT_THEME.colors.scrim,
  },
  dialog: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.sheet,
    backgroundColor: LIGHT_THEME.colors.surface,
  },
})
