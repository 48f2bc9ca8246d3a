import { MAX_OUTGOING_PICTURE_COUNT } from '@nearside/protocol/features/messages';
import { useRef } from 'react';
import { IoClose, IoImageOutline } from 'react-icons/io5';
import { IconButton, showToast } from '../../components';
import styles from './Composer.module.css';
import { type Picture, readPicture } from './pictures';

/** Returns `pictures` with those of `files` that can be read and that fit. A toast explains the rest. */
export async function appendPictures(pictures: Picture[], files: File[]): Promise<Picture[]> {
  const result = [...pictures];
  for (const file of files) {
    if (result.length === MAX_OUTGOING_PICTURE_COUNT) {
      showToast(`A message can have up to ${MAX_OUTGOING_PICTURE_COUNT} pictures`, {
        tone: 'warning',
      });
      break;
    }
    try {
      result.push(await readPicture(file));
    } catch {
      showToast(`${file.name} is not a JPEG, PNG, GIF or WebP picture`, { tone: 'error' });
    }
  }
  return result;
}

export function AttachPictureButton({ onChoose }: { onChoose(files: File[]): void }) {
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <>
      <IconButton
        icon={IoImageOutline}
        label="Attach a picture"
        onClick={() => inputRef.current?.click()}
      />
      <input
        ref={inputRef}
        type="file"
        accept="image/*"
        multiple
        hidden
        onChange={({ target }) => {
          onChoose([...(target.files ?? [])]);
          target.value = '';
        }}
      />
    </>
  );
}

export function PictureStrip({
  pictures,
  onChange,
}: {
  pictures: Picture[];
  onChange(pictures: Picture[]): void;
}) {
  if (pictures.length === 0) return null;
  return (
    <ul aria-label="Attached pictures" className={styles.pictures}>
      {pictures.map((picture) => (
        <li key={picture.id}>
          <img src={`data:image/jpeg;base64,${picture.jpegBase64}`} alt={picture.name} />
          <IconButton
            icon={IoClose}
            label={`Remove ${picture.name}`}
            variant="secondary"
            size="small"
            onClick={() => onChange(pictures.filter((other) => other !== picture))}
          />
        </li>
      ))}
    </ul>
  );
}
