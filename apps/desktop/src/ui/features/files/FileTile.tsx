import { useState } from 'react';
import type { IconType } from 'react-icons';
import {
  IoDocumentTextOutline,
  IoFilmOutline,
  IoImageOutline,
  IoMusicalNotesOutline,
} from 'react-icons/io5';
import styles from './Transfers.module.css';

const ICONS_BY_MEDIA_TYPE: Record<string, IconType> = {
  image: IoImageOutline,
  video: IoFilmOutline,
  audio: IoMusicalNotesOutline,
};

interface FileTileProps {
  mime: string;
  /** Replaces the icon of `mime`. */
  icon?: IconType;
  /** The saved file. An image that the browser can decode replaces the icon. */
  url?: string;
}

export function FileTile({ mime, icon, url }: FileTileProps) {
  const [hasImageFailed, setHasImageFailed] = useState(false);
  const mediaType = mime.split('/')[0] ?? '';
  const Icon = icon ?? ICONS_BY_MEDIA_TYPE[mediaType] ?? IoDocumentTextOutline;
  return (
    <span className={styles.tile}>
      {url && mediaType === 'image' && !hasImageFailed ? (
        <img
          src={url}
          alt=""
          loading="lazy"
          decoding="async"
          draggable={false}
          onError={() => setHasImageFailed(true)}
        />
      ) : (
        <Icon aria-hidden />
      )}
    </span>
  );
}
