import { StatusBar } from 'expo-status-bar'
import { useState } from 'react'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SPACING } from '../theme/scales'
import { useTheme } from '../theme/useTheme'
import { AppText } from '../ui/AppText'
import { IconButton } from '../ui/IconButton'
import { Row } from '../ui/Row'
import { ConfirmPanel } from '../ui/sheets/ConfirmPanel'
import { ModalLayer } from '../ui/sheets/ModalLayer'
import { describeBackup, toDataUri } from './photo'
import type { Photo } from './photo'
import { ZoomableImage } from './ZoomableImage'

const BUTTON_ZOOM_SCALE = 2.5

interface PhotoViewerProps {
  photo: Photo
  onDelete(): void
  onClose(): void
}

export function PhotoViewer({ photo, onDelete, onClose }: PhotoViewerProps): ReactNode {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const scale = useSharedValue(1)
  const [isConfirming, setIsConfirming] = useState(false)
  const backup = describeBackup(photo)
  const cancelDeletion = (): void => setIsConfirming(false)

  return (
    <ModalLayer onRequestClose={isConfirming ? cancelDeletion : onClose}>
      <StatusBar style="light" />
      <View
        aria-hidden={isConfirming}
        style={[
          styles.viewer,
          {
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            backgroundColor: colors.viewerBackground,
          },
        ]}
      >
        <Row justify="space-between" style={styles.bar}>
          <IconButton icon="close" color="onHero" label="Close photo" onPress={onClose} />
          <Row gap="xl">
            <IconButton
              icon="expand-outline"
              color="onHero"
              label="Zoom"
              onPress={() => scale.set(withTiming(scale.get() > 1 ? 1 : BUTTON_ZOOM_SCALE))}
            />
            <IconButton
              icon="trash-outline"
              color="onHero"
              label="Delete photo"
              onPress={() => setIsConfirming(true)}
            />
          </Row>
        </Row>
        {photo.jpegBase64 && <ZoomableImage uri={toDataUri(photo.jpegBase64)} scale={scale} />}
        {backup && (
          <AppText color="onHero" isCentered style={styles.bar}>
            {backup.explanation}
          </AppText>
        )}
      </View>
      {isConfirming && (
        <ConfirmPanel
          title="Delete this photo?"
          message="Any copy in your backup or on your other devices is deleted too."
          cancelLabel="Keep"
          confirmLabel="Delete"
          controller={{ isClosing: false, close: cancelDeletion }}
          onConfirm={onDelete}
        />
      )}
    </ModalLayer>
  )
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  bar: { padding: SPACING.lg },
})
