import { useStore } from 'zustand';
import { takePhoto } from '../../sample-data/photos';
import { Button, FileButton, Note, Row, Section, Toggle, type SectionProps } from './controls';

export function PhotosSection({ phone }: SectionProps) {
  const { photoLibrary } = phone;
  const { photoCount, selectedIds } = useStore(photoLibrary.store);

  async function deleteNewestPhoto() {
    const [photo] = await photoLibrary.listNewest(1);
    if (photo) photoLibrary.deletePhoto(photo.id);
  }

  return (
    <Section title="Photos">
      <Row>
        <Button label="Take a photo" onClick={() => takePhoto(phone, photoCount)} />
        <FileButton
          label="Add pictures"
          accept="image/*"
          onChoose={(files) =>
            Promise.all(
              files.map(({ name, bytes, mime }) =>
                photoLibrary.addImageFile(name, bytes, { mime }),
              ),
            )
          }
        />
        <Button
          label="Delete the newest"
          isDisabled={photoCount === 0}
          onClick={deleteNewestPhoto}
        />
      </Row>
      <Toggle
        label="Selected photos only"
        value={selectedIds !== null}
        onChange={photoLibrary.setPartialAccess}
      />
      <Note>
        {selectedIds
          ? `${selectedIds.length} of ${photoCount} selected`
          : `${photoCount} in the library`}
      </Note>
    </Section>
  );
}
