import { useStore } from 'zustand';
import { MAX_ALARM_VOLUME } from '../../stand-ins/phone/ringer';
import { Button, Note, Section, Toggle, type SectionProps } from './controls';

export function RingerSection({ phone: { ringer } }: SectionProps) {
  const { isPlaying, notification } = useStore(ringer.store);
  const { level, isMuted } = useStore(ringer.volumeStore);
  return (
    <Section title="Alarm sound">
      <Note>
        {isPlaying ? 'Playing' : 'Not playing'}, volume {level} of {MAX_ALARM_VOLUME}
      </Note>
      {notification && (
        <div className="field">
          <div>
            {notification.title}
            <Note>{notification.body}</Note>
          </div>
          <Button label="Notification: stop" onClick={ringer.tapStop} />
        </div>
      )}
      <Toggle label="Alarms are blocked" value={isMuted} onChange={ringer.setMuted} />
    </Section>
  );
}
