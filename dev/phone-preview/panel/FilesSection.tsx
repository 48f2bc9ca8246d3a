import type { SharedItem } from '@nearside/phone/src/platform/share-intake';
import { router } from 'expo-router';
import { useStore } from 'zustand';
import {
  Button,
  FileButton,
  Note,
  Row,
  Section,
  TextForm,
  Toggle,
  type ChosenFile,
  type SectionProps,
} from './controls';

type PhoneProps = Pick<SectionProps, 'phone'>;

function addDocuments({ files }: PhoneProps['phone'], chosenFiles: ChosenFile[]) {
  return Promise.all(
    chosenFiles.map(async ({ name, mime, bytes }) => ({
      type: 'file' as const,
      mime,
      uri: await files.addFile(`Documents/${name}`, bytes, { mime }),
    })),
  );
}

/** Android's file picker, while the app has it open. */
export function FilePickerOverlay({ phone }: PhoneProps) {
  const { answerPicker } = useStore(phone.files.store);
  if (!answerPicker) return null;
  return (
    <div className="system-overlay">
      <Section title="Android: Choose files">
        <Row>
          <FileButton
            label="Choose files"
            onChoose={async (chosenFiles) =>
              answerPicker((await addDocuments(phone, chosenFiles)).map(({ uri }) => uri))
            }
          />
          <Button label="Back" onClick={() => answerPicker([])} />
        </Row>
      </Section>
    </div>
  );
}

export function FilesSection({ phone }: SectionProps) {
  const { isStorageFull, savedFiles, openedName } = useStore(phone.files.store);

  function share(items: SharedItem[]) {
    phone.shareIntake.share(items);
    phone.lifecycle.setAppOpen(true);
    router.navigate('/expo-sharing');
  }

  return (
    <Section title="Files and sharing">
      <Row>
        <FileButton
          label="Share files"
          onChoose={async (chosenFiles) => share(await addDocuments(phone, chosenFiles))}
        />
      </Row>
      <TextForm
        fields={{
          text: { label: 'Text or link to share', initialValue: 'https://example.com/recipe' },
        }}
        submitLabel="Share text"
        onSubmit={({ text }) => share([{ type: 'text', text }])}
      />
      <Toggle
        label="Storage is full"
        value={isStorageFull}
        onChange={(value) => phone.files.store.setState({ isStorageFull: value })}
      />
      {savedFiles.map(({ uri }) => (
        <Note key={uri}>Saved {uri}</Note>
      ))}
      {openedName && <Note>Opened {openedName} in another app</Note>}
    </Section>
  );
}
