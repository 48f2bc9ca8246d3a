import { getAvatarColors, getInitials } from '@nearside/design';
import type { CSSProperties } from 'react';
import type { IconType } from 'react-icons';
import { IoPerson } from 'react-icons/io5';
import { create } from 'zustand';
import { useColorScheme } from '../theme/theme';
import styles from './Avatar.module.css';

interface AvatarProps {
  /** Gives the initials and the colour. A name without letters shows an icon. */
  name: string;
  /** The initials remain when the image is absent or fails to load. */
  imageUrl?: string | null;
  /** Replaces the initials, as for a group. */
  icon?: IconType;
  size?: number;
  shape?: 'circle' | 'square';
}

const useFailedUrls = create<Record<string, true>>(() => ({}));

/** Loads every image that failed again, as after the phone reconnects. */
export function retryAvatarImages() {
  useFailedUrls.setState({}, true);
}

/** Decorative: show the name beside it. */
export function Avatar({ name, imageUrl, icon, size = 40, shape = 'circle' }: AvatarProps) {
  const hasFailed = useFailedUrls((failedUrls) => failedUrls[imageUrl ?? '']);
  const initials = getInitials(name);
  const Icon = icon ?? (initials ? null : IoPerson);
  const { background, foreground } = getAvatarColors(name, useColorScheme());
  const style = { '--size': `${size}px`, background, color: foreground } as CSSProperties;

  return (
    <span aria-hidden data-shape={shape} className={styles.avatar} style={style}>
      {Icon ? <Icon /> : initials}
      {imageUrl && !hasFailed && (
        <img
          src={imageUrl}
          alt=""
          loading="lazy"
          draggable={false}
          onError={() => useFailedUrls.setState({ [imageUrl]: true })}
        />
      )}
    </span>
  );
}
