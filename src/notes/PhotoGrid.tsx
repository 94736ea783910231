import type { ReactNode } from 'react'
import { Image, StyleSheet, View } from 'react-native'

import { joinDetails } from '../text/joinDetails'
import { RADII, SPACING } from '../theme/scales'
import { useTheme } from '../theme/useTheme'
import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import { Touchable } from '../ui/Touchable'
import { describeBackup, toDataUri } from './photo'
import type { Photo } from './photo'

export function PhotoGrid({
  photos,
  onOpen,
}: {
  photos: Photo[]
  onOpen(photo: Photo): void
}): ReactNode {
  const { colors } = useTheme()
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => {
        const backupLabel = describeBackup(photo)?.label
        return (
          <View key={photo.id} style={styles.cell}>
            <Touchable
              aria-label={joinDetails([`Photo ${index + 1}`, backupLabel])}
              onPress={() => onOpen(photo)}
              style={[
                styles.thumbnail,
                { backgroundColor: colors.track, borderColor: colors.track },
              ]}
            >
              {photo.jpegBase64 ? (
                <Image
                  source={{ uri: toDataUri(photo.jpegBase64) }}
                  resizeMethod="resize"
                  style={StyleSheet.absoluteFill}
                />
              ) : (
                <Icon name="image-outline" size={28} color="textSecondary" />
              )}
              {backupLabel && (
                <AppText
                  variant="caption"
                  color="onHero"
                  isCentered
                  maxFontSizeMultiplier={1.4}
                  style={[styles.label, { backgroundColor: colors.heroEnd }]}
                >
                  {backupLabel}
                </AppText>
              )}
            </Touchable>
          </View>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
  thumbnail: {
    aspectRatio: 1,
    borderWidth: 1,
    alignItems: 'center',
    borderRadius: RADII.medium,
    overflow: 'hidden',
  },
  label: { position: 'absolute', left: 0, right: 0, bottom: 0, padding: SPACING.xs },
})
