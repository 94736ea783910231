import { useCallback, useState } from 'react'
import type { ReactNode } from 'react'

import { NoteEditor } from '../../notes/NoteEditor'
import { MAX_PHOTOS_PER_TOPIC } from '../../notes/photo'
import { PhotoGrid } from '../../notes/PhotoGrid'
import { PhotoViewer } from '../../notes/PhotoViewer'
import type { Note } from '../../notes/topicNote'
import type { PhotoSource } from '../../services/photoPicker'
import { useAccount } from '../../state/hooks'
import { saveNote } from '../../state/noteActions'
import { addPhoto, deletePhoto } from '../../state/photoActions'
import { useNote, usePhotos } from '../../state/queryHooks'
import { AppText } from '../../ui/AppText'
import { Row } from '../../ui/Row'
import { SectionHeader } from '../../ui/SectionHeader'
import { Spinner } from '../../ui/Spinner'
import { TextButton } from '../../ui/TextButton'
import { useExclusiveTask } from '../../ui/useExclusiveTask'

export function TopicNotes({ topicId }: { topicId: string }): ReactNode {
  const account = useAccount()
  const note = useNote(topicId)
  const photos = usePhotos(topicId) ?? []
  const [viewedPhotoId, setViewedPhotoId] = useState<string | null>(null)
  const [activeSource, runTask] = useExclusiveTask<PhotoSource>()
  const viewedPhoto = photos.find((photo) => photo.id === viewedPhotoId)
  const handleSave = useCallback(
    (draft: Note) => saveNote(account, topicId, draft),
    [account, topicId],
  )

  function pickPhoto(source: PhotoSource): Promise<void> {
    return runTask(source, () => addPhoto(account, topicId, source))
  }

  const photoActions =
    photos.length < MAX_PHOTOS_PER_TOPIC ? (
      <Row gap="lg">
        <TextButton label="Take photo" onPress={() => pickPhoto('camera')} />
        <TextButton
          label="From gallery"
          accessibilityLabel="Add photo from gallery"
          onPress={() => pickPhoto('gallery')}
        />
      </Row>
    ) : (
      <AppText variant="detail" color="textSecondary">
        A topic holds {MAX_PHOTOS_PER_TOPIC} photos
      </AppText>
    )
  return (
    <>
      <SectionHeader title="Notes" action={photoActions} />
      {note ? (
        <NoteEditor note={note} lifecycle={account.services.lifecycle} onSave={handleSave} />
      ) : (
        <Spinner label="Loading notes" />
      )}
      {photos.length > 0 && (
        <PhotoGrid photos={photos} onOpen={(photo) => setViewedPhotoId(photo.id)} />
      )}
      {activeSource && <Spinner label="Adding photo" />}
      {viewedPhoto && (
        <PhotoViewer
          photo={viewedPhoto}
          onDelete={() => deletePhoto(account, viewedPhoto.id)}
          onClose={() => setViewedPhotoId(null)}
        />
      )}
    </>
  )
}
