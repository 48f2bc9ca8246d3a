import { useStore } from 'zustand';
import { Button, Note, Section, type SectionProps } from './controls';

export function ShadeSection({ phone: { linkService, notifier } }: SectionProps) {
  const { statusText, isPaused } = useStore(linkService.store);
  const { notices } = useStore(notifier.store);

  return (
    <Section title="Nearside’s tile and notifications">
      <div className="field">
        {statusText ?? 'The link service is stopped'}
        <Button label={isPaused ? 'Tile: resume' : 'Tile: pause'} onClick={linkService.tapTile} />
      </div>
      {notices.map(({ id, title, body }) => (
        <div key={id} className="field">
          <div>
            {title}
            <Note>{body}</Note>
          </div>
          <Button label="Tap" onClick={() => notifier.tap(id)} />
        </div>
      ))}
    </Section>
  );
}
