import mimeTypes from 'mime';
import { useState } from 'react';
import { IoDocumentOutline, IoDownloadOutline, IoRefresh } from 'react-icons/io5';
import { Button, Dialog } from '../../components';
import styles from './Attachment.module.css';

const VIEWER_WIDTH = 880;
/** The types that every supported browser draws. */
const PICTURE_MIME_PATTERN = /^image\/(jpe?g|png|gif|webp|bmp)$/;
const KIND_LABELS: Record<string, string> = {
  image: 'picture',
  video: 'video',
  audio: 'recording',
};

interface AttachmentProps {
  url: string;
  mime: string;
}

function SaveLink({ url, mime }: AttachmentProps) {
  const kind = mime.includes('vcard')
    ? 'contact'
    : (KIND_LABELS[mime.split('/')[0] ?? ''] ?? 'file');
  const Icon = kind === 'picture' ? IoDownloadOutline : IoDocumentOutline;
  return (
    <a
      href={url}
      download={`${kind}.${mimeTypes.getExtension(mime) ?? 'bin'}`}
      className={styles.link}
    >
      <Icon aria-hidden />
      Save {kind}
    </a>
  );
}

export function Attachment({ url, mime }: AttachmentProps) {
  const [hasFailed, setHasFailed] = useState(false);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  if (!PICTURE_MIME_PATTERN.test(mime)) return <SaveLink url={url} mime={mime} />;
  if (hasFailed) {
    return (
      <Button icon={IoRefresh} onClick={() => setHasFailed(false)}>
        Picture did not load. Try again
      </Button>
    );
  }
  return (
    <>
      <button type="button" className={styles.thumbnail} onClick={() => setIsViewerOpen(true)}>
        <img src={url} alt="Picture" loading="lazy" onError={() => setHasFailed(true)} />
      </button>
      {isViewerOpen && (
        <Dialog
          title="Picture"
          width={VIEWER_WIDTH}
          actions={<SaveLink url={url} mime={mime} />}
          onClose={() => setIsViewerOpen(false)}
        >
          <img src={url} alt="Full size" className={styles.full} />
        </Dialog>
      )}
    </>
  );
}
