import { useStore } from 'zustand';
import type { PermissionsStandIn, SystemPrompt } from '../../stand-ins/phone/permissions';
import { Button, Note, Row, Section, type SectionProps } from './controls';
import { PERMISSION_LABELS } from './PermissionsSection';

function PromptCard({
  prompt,
  permissions,
}: {
  prompt: SystemPrompt;
  permissions: PermissionsStandIn;
}) {
  if (prompt.kind === 'appInfo') {
    return (
      <Section title="Android: App info">
        <Note>Change a permission in the panel, then go back.</Note>
        <Button label="Back" onClick={permissions.closePrompt} />
      </Section>
    );
  }
  return (
    <Section title={`Android: ${PERMISSION_LABELS[prompt.permission]}`}>
      <Note>Give Nearside this permission?</Note>
      <Row>
        <Button label="Allow" onClick={() => permissions.answerPrompt('allow')} />
        <Button label="Don’t allow" onClick={() => permissions.answerPrompt('deny')} />
      </Row>
    </Section>
  );
}

/** What Android draws over the app: its prompts, the home screen and the lock screen. */
export function SystemOverlay({ phone: { permissions, lifecycle } }: SectionProps) {
  const { prompt } = useStore(permissions.promptStore);
  const { isAppOpen, isScreenOn } = useStore(lifecycle.store);

  if (!isScreenOn) {
    return (
      <div className="system-overlay opaque">
        <Section title="The phone is locked">
          <Button label="Unlock" onClick={() => lifecycle.setScreenOn(true)} />
        </Section>
      </div>
    );
  }
  if (prompt) {
    return (
      <div className="system-overlay">
        <PromptCard prompt={prompt} permissions={permissions} />
      </div>
    );
  }
  if (isAppOpen) return null;
  return (
    <div className="system-overlay opaque">
      <Section title="Nearside is in the background">
        <Note>The phone’s other apps appear only on the computer, in Screen, Apps and Reader.</Note>
        <Button label="Open Nearside" onClick={() => lifecycle.setAppOpen(true)} />
      </Section>
    </div>
  );
}
