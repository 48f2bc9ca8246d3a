import { isMms } from '@nearside/protocol/features/messages';
import { useSubscription } from '@trpc/tanstack-react-query';
import type { KeyboardEvent, RefObject, SyntheticEvent } from 'react';
import { IoArrowUp } from 'react-icons/io5';
import { api, trpc } from '../../api';
import { showErrorToast } from '../../app';
import { IconButton } from '../../components';
import type { Person } from '../contacts';
import { describeLength } from './composer-hint';
import styles from './Composer.module.css';
import { appendPictures, AttachPictureButton, PictureStrip } from './ComposerPictures';
import { type Draft, EMPTY_DRAFT, updateDraft, useDraft } from './drafts';
import { EmojiPicker } from './EmojiPicker';
import { SimMenu } from './SimMenu';

interface ComposerProps {
  ref: RefObject<HTMLTextAreaElement | null>;
  pairingId: string;
  draftId: string;
  recipients: Person[];
  /** The SIM of the conversation's newest message. */
  conversationSimId: number | null | undefined;
  autoFocus?: boolean;
  onSent?(conversationId: string): void;
}

export function Composer({
  ref,
  pairingId,
  draftId,
  recipients,
  conversationSimId,
  autoFocus,
  onSent,
}: ComposerProps) {
  const draft = useDraft(pairingId, draftId);
  const { body, pictures } = draft;
  const changeDraft = (change: Partial<Draft>) => updateDraft(pairingId, draftId, change);

  const sims =
    useSubscription(trpc.messages.observeSetup.subscriptionOptions({ pairingId })).data?.sims ?? [];
  const chosenSim = sims.find(({ id }) => id === draft.simId);
  const shownSim =
    chosenSim ??
    sims.find(({ id }) => id === conversationSimId) ??
    sims.find(({ isDefault }) => isDefault) ??
    sims[0];

  const to = recipients.map(({ address }) => address);
  const canSend = to.length > 0 && (body.trim() !== '' || pictures.length > 0);
  const hint = describeLength(body, isMms({ to, pictureCount: pictures.length }));

  function sendDraft(event: SyntheticEvent) {
    event.preventDefault();
    if (!canSend) return;
    // Cleared first, so that a second Enter has nothing to send.
    changeDraft(EMPTY_DRAFT);
    const jpegs = pictures.map(({ jpegBase64 }) => jpegBase64);
    api.messages.send
      .mutate({ pairingId, to, body, simId: chosenSim?.id ?? null, pictures: jpegs })
      .then(
        ({ conversationId }) => onSent?.(conversationId),
        (error: unknown) => {
          changeDraft(draft);
          showErrorToast(error);
        },
      );
    ref.current?.focus();
  }

  function handleKeyDown(event: KeyboardEvent) {
    if (event.key === 'Enter' && !event.shiftKey && !event.nativeEvent.isComposing)
      sendDraft(event);
  }

  function insertEmoji(emoji: string) {
    const textArea = ref.current;
    if (!textArea) return;
    textArea.focus();
    textArea.setRangeText(emoji, textArea.selectionStart, textArea.selectionEnd, 'end');
    changeDraft({ body: textArea.value });
  }

  function attachFiles(files: File[]) {
    appendPictures(pictures, files).then(
      (result) => changeDraft({ pictures: result }),
      showErrorToast,
    );
    ref.current?.focus();
  }

  /** The window sends other dropped or pasted files to the phone, so these must not reach it. */
  function takeFiles(event: SyntheticEvent, { files }: DataTransfer) {
    if (files.length === 0) return;
    event.preventDefault();
    event.stopPropagation();
    attachFiles([...files]);
  }

  return (
    <form
      className={styles.composer}
      onSubmit={sendDraft}
      onPaste={(event) => takeFiles(event, event.clipboardData)}
      onDragOver={(event) => event.dataTransfer.types.includes('Files') && event.preventDefault()}
      onDrop={(event) => takeFiles(event, event.dataTransfer)}
    >
      <div className={styles.box}>
        <PictureStrip
          pictures={pictures}
          onChange={(result) => changeDraft({ pictures: result })}
        />
        <textarea
          ref={ref}
          dir="auto"
          rows={1}
          aria-label="Message"
          aria-invalid={hint.isError}
          placeholder="Write a message"
          autoFocus={autoFocus}
          value={body}
          onChange={({ target }) => changeDraft({ body: target.value })}
          onKeyDown={handleKeyDown}
        />
        <div className={styles.toolbar}>
          <AttachPictureButton onChoose={attachFiles} />
          <EmojiPicker onSelect={insertEmoji} />
          {sims.length > 1 && shownSim && (
            <SimMenu sims={sims} selected={shownSim} onSelect={(simId) => changeDraft({ simId })} />
          )}
          <span
            role={hint.isError ? 'alert' : undefined}
            data-tone={hint.isError ? 'error' : 'neutral'}
            className={styles.hint}
          >
            {hint.text}
          </span>
          <IconButton
            type="submit"
            icon={IoArrowUp}
            label="Send"
            variant="primary"
            className={styles.send}
            disabled={!canSend}
          />
        </div>
      </div>
    </form>
  );
}
