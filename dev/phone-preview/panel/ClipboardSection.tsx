import { formatBytes } from '@nearside/design';
import { CLIP_IMAGE_MIME_TYPES, type Clip } from '@nearside/protocol/features/clipboard';
import { useState } from 'react';
import { useStore } from 'zustand';
import {
  Button,
  FileButton,
  Note,
  Row,
  Section,
  TextForm,
  Toggle,
  type SectionProps,
} from './controls';

function describeClip(clip: Clip | null): string {
  if (!clip) return 'The clipboard is empty';
  return clip.type === 'text'
    ? `On the clipboard: ${clip.text.slice(0, 200)}`
    : `On the clipboard: an image of ${formatBytes(clip.bytes.length)}`;
}

export function ClipboardSection({ phone: { clipboard, clipboardAction, browser } }: SectionProps) {
  const { clip } = useStore(clipboard.store);
  const { isVisible, resultText } = useStore(clipboardAction.store);
  const { isInstalled, openedUrls } = useStore(browser.store);
  const [isSensitive, setIsSensitive] = useState(false);

  return (
    <Section title="Clipboard and links">
      <Note>{describeClip(clip)}</Note>
      <TextForm
        fields={{ text: { label: 'Text to copy', initialValue: 'Gate B12, boarding at 14:05' } }}
        submitLabel="Copy text"
        onSubmit={({ text }) => clipboard.copy({ type: 'text', text }, { isSensitive })}
      />
      <Toggle label="Mark copies as sensitive" value={isSensitive} onChange={setIsSensitive} />
      <Row>
        <FileButton
          label="Copy an image"
          accept={CLIP_IMAGE_MIME_TYPES.join()}
          onChoose={([file]) => file && clipboard.copy({ type: 'image', ...file }, { isSensitive })}
        />
        <Button label="Clear clipboard" isDisabled={!clip} onClick={() => clipboard.copy(null)} />
        <Button
          label="Notification: Send clipboard"
          isDisabled={!isVisible}
          onClick={clipboardAction.tap}
        />
      </Row>
      {resultText && <Note>Toast: {resultText}</Note>}
      <Toggle
        label="A browser is installed"
        value={isInstalled}
        onChange={(value) => browser.store.setState({ isInstalled: value })}
      />
      {openedUrls.length > 0 && <Note>The browser opened {openedUrls.at(-1)}</Note>}
    </Section>
  );
}
