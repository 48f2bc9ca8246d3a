import { useStore } from 'zustand';
import { Button, Note, Row, Section, Toggle, type SectionProps } from './controls';

export function ScreenSection({ phone: { screenCapture, display, accessibility } }: SectionProps) {
  const { notificationTitle, bitrate } = useStore(screenCapture.store);
  const isLandscape = useStore(display.store, (state) => state.isLandscape);
  const { hasInputConnection } = useStore(accessibility.store);

  return (
    <Section title="Screen sharing">
      {notificationTitle ? (
        <>
          <Note>{`${notificationTitle}, at ${(bitrate / 1_000_000).toFixed(1)} Mbit/s`}</Note>
          <Row>
            <Button label="Notification: Stop" onClick={screenCapture.tapStop} />
            <Button label="Fail the encoder" onClick={screenCapture.failEncoder} />
          </Row>
        </>
      ) : (
        <Note>Turn on Screen or Apps on Home, then start from the computer.</Note>
      )}
      <Toggle label="Landscape" value={isLandscape} onChange={display.setLandscape} />
      <Toggle
        label="Typing as on Android 14"
        value={hasInputConnection}
        onChange={accessibility.setInputConnection}
      />
    </Section>
  );
}

/** Android's consent dialog. */
export function CaptureConsentOverlay({ phone: { screenCapture } }: SectionProps) {
  if (!useStore(screenCapture.store).isConsentDialogOpen) return null;
  return (
    <div className="system-overlay">
      <Section title="Android: Share your screen with Nearside?">
        <Note>Everything on your screen will be visible to Nearside.</Note>
        <Row>
          <Button label="Share screen" onClick={() => screenCapture.answerConsent(true)} />
          <Button label="Cancel" onClick={() => screenCapture.answerConsent(false)} />
        </Row>
      </Section>
    </div>
  );
}
