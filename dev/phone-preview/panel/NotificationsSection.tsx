import { useStore } from 'zustand';
import { BANK_APP, CHAT_ACTIONS, CHAT_APP, GALLERY_APP } from '../../sample-data/notifications';
import { Button, Note, Row, Section, type SectionProps, TextForm, Toggle } from './controls';

const BURST_UPDATE_COUNT = 500;

export function NotificationsSection({ phone }: SectionProps) {
  const { notificationListener, doNotDisturb, scheduler } = phone;
  const { post, remove, listPosted, setBindable } = notificationListener;
  const { isBindable, receivedActions } = useStore(notificationListener.store);
  const { isOn: isDoNotDisturbOn } = useStore(doNotDisturb.store);
  const lastAction = receivedActions.at(-1);

  function postChatMessage({ sender, text }: { sender: string; text: string }) {
    const existing = listPosted().find(({ title, lines }) => title === sender && lines.length > 0);
    const lines = [...(existing?.lines ?? []), { sender, text, sentAt: scheduler.getWallTime() }];
    post({ ...CHAT_APP, key: existing?.key, title: sender, lines, actions: CHAT_ACTIONS });
  }

  function postBurst() {
    for (let index = 1; index <= BURST_UPDATE_COUNT; index++) {
      post({
        ...GALLERY_APP,
        key: 'burst',
        title: 'Backing up',
        text: `${index} of ${BURST_UPDATE_COUNT} files`,
      });
    }
  }

  return (
    <Section title="Other apps’ notifications">
      <TextForm
        fields={{
          sender: { label: 'Chat sender', initialValue: 'Daniel Reyes' },
          text: { label: 'Chat message', initialValue: 'Running ten minutes late' },
        }}
        submitLabel="Post notification"
        onSubmit={postChatMessage}
      />
      <Row>
        <Button
          label="Post a code"
          onClick={() =>
            post({ ...BANK_APP, title: 'Confirm your payment', text: 'Your code is 730214' })
          }
        />
        <Button
          label="Post one redacted in French"
          onClick={() =>
            post({
              ...BANK_APP,
              title: BANK_APP.appLabel,
              text: 'Contenu sensible de la notification masqué',
            })
          }
        />
        <Button label={`Post ${BURST_UPDATE_COUNT} updates`} onClick={postBurst} />
      </Row>
      <Toggle label="Do Not Disturb" value={isDoNotDisturbOn} onChange={doNotDisturb.setOn} />
      <Toggle label="Android binds the listener" value={isBindable} onChange={setBindable} />
      {lastAction && <Note>Last action: {lastAction.replyText ?? lastAction.label}</Note>}
      {listPosted().map(({ key, appLabel, title, isClearable }) => (
        <div key={key} className="field">
          <div>
            {title}
            <Note>{appLabel}</Note>
          </div>
          <Button label={isClearable ? 'Swipe away' : 'End in app'} onClick={() => remove(key)} />
        </div>
      ))}
    </Section>
  );
}
