import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { launchImageLibraryAsync } from 'expo-image-picker'

import type { PhotoPicker } from '../../src/services/photoPicker'

export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const asset = (await launchImageLibraryAsync()).assets?.[0]
    if (!asset) return { status: 'cancelled' }

    const image = await ImageManipulator.manipulate(asset.uri).resize({ width: 1200 }).renderAsync()
    const { base64 = '' } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: 0.7,
      base64: true,
    })
    return { status: 'picked', jpegBase64: base64 }
  },
  recoverPhoto: async () => ({ status: 'cancelled' }),
}
