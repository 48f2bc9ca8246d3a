import { useState } from 'react';
import { useStore } from 'zustand';
import { fetchComputerReport } from '../server-client';
import { Button, Note, Row, Section, Toggle, type SectionProps } from './controls';

/** How long a code stays in front of the camera. */
const POINTING_DURATION_MS = 1500;

export function CameraSection({ phone: { camera } }: SectionProps) {
  const { isBroken } = useStore(camera.store);
  const [isCodeMissing, setCodeMissing] = useState(false);

  function showCode(qrCode: string) {
    camera.pointAt(qrCode);
    setTimeout(() => camera.pointAt(null), POINTING_DURATION_MS);
  }

  async function showComputerCode() {
    const { qrCode } = await fetchComputerReport();
    setCodeMissing(qrCode === null);
    if (qrCode) showCode(qrCode);
  }

  return (
    <Section title="Camera">
      <Note>
        {isCodeMissing
          ? 'The computer shows no code. Open its pairing page, or refresh the code there.'
          : 'Start here: tap “Pair with computer” in the app, then point the camera.'}
      </Note>
      <Row>
        <Button label="Point at the computer’s code" onClick={showComputerCode} />
        <Button
          label="Point at another code"
          onClick={() => showCode('https://example.com/menu')}
        />
      </Row>
      <Toggle label="The camera fails to start" value={isBroken} onChange={camera.setBroken} />
    </Section>
  );
}
