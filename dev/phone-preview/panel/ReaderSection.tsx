import { useStore } from 'zustand';
import { Note, Section, TextForm, Toggle, type SectionProps } from './controls';

export function ReaderSection({ phone: { nodeTrees } }: SectionProps) {
  const { isCanvasDrawn } = useStore(nodeTrees.store);
  return (
    <Section title="Screen reader">
      <Note>
        Turn on Screen reader on Home, start the computer’s Reader tab, and press F2 there to leave
        Nearside for the simulated apps.
      </Note>
      <Toggle
        label="The app exposes nothing"
        value={isCanvasDrawn}
        onChange={nodeTrees.setCanvasDrawn}
      />
      <TextForm
        fields={{ text: { label: 'Toast', initialValue: 'Saved for later' } }}
        submitLabel="Show toast"
        onSubmit={({ text }) => nodeTrees.showToast(text)}
      />
    </Section>
  );
}
