import { countCodePoints, MAX_FEEDBACK_LENGTH } from '@nearside/protocol';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/use-action';
import { useGoBack } from '../../hooks/use-go-back';
import { useRuntime } from '../../hooks/use-runtime';
import {
  AppText,
  Button,
  Card,
  Row,
  Screen,
  Section,
  Sheet,
  showToast,
  SwitchRow,
  TextField,
} from '../ui';
import { useFeedbackDraft } from './use-feedback-draft';

export function FeedbackScreen() {
  const { feedback, log } = useRuntime();
  const goBack = useGoBack();
  const [body, setBody] = useFeedbackDraft();
  /** Captured when the user attaches it, so that the text sent is the text previewed. */
  const [attachedLog, setAttachedLog] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<'log' | 'confirmation' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const length = countCodePoints(body.trim());
  const excessLength = length - MAX_FEEDBACK_LENGTH;

  const send = useAction(async () => {
    const result = await feedback.submit(body, attachedLog);
    setBody('');
    if (result === 'sent') showToast('Feedback sent. Thank you!');
    else showToast('Saved. It will be sent once you’re online.', 'info');
    goBack();
  });

  return (
    <Screen
      title="Send feedback"
      hasBackButton
      footer={
        <Button
          label="Send feedback"
          isDisabled={length === 0 || excessLength > 0}
          onPress={() => setOpenSheet('confirmation')}
        />
      }
    >
      <TextField
        label="What would make Nearside better?"
        hint={`${length} / ${MAX_FEEDBACK_LENGTH}`}
        error={
          excessLength > 0
            ? `Too long: the limit is ${MAX_FEEDBACK_LENGTH.toLocaleString()} characters`
            : null
        }
        placeholder="An idea, or what went wrong and when"
        multiline
        value={body}
        onChangeText={setBody}
        style={styles.body}
      />
      <Section footnote="The log lists connection events. It never holds messages, numbers, names or keys.">
        <SwitchRow
          icon="document-text-outline"
          title="Attach log"
          subtitle="Helps to find faults"
          isOn={attachedLog !== null}
          onChange={(isOn) => setAttachedLog(isOn ? log.getText() : null)}
        />
        {attachedLog !== null && (
          <Row
            icon="eye-outline"
            title="Preview log"
            subtitle="Exactly what is sent"
            onPress={() => setOpenSheet('log')}
          />
        )}
      </Section>
      {openSheet === 'log' && (
        <Sheet
          title="Log"
          onClose={closeSheet}
          actions={[{ label: 'Close', variant: 'secondary', onPress: closeSheet }]}
        >
          <Card isPadded>
            <AppText variant="mono" color="textSecondary">
              {attachedLog || 'Nothing has been logged yet.'}
            </AppText>
          </Card>
        </Sheet>
      )}
      {openSheet === 'confirmation' && (
        <Sheet
          icon="paper-plane-outline"
          title="Send this feedback?"
          message={`Your message${attachedLog === null ? ' goes' : ' and the log go'} to Nearside’s developers, without your name. Delete my data removes it again.`}
          onClose={closeSheet}
          actions={[
            { label: 'Keep editing', variant: 'secondary', onPress: closeSheet },
            { label: 'Send', isLoading: send.isPending, onPress: send.run },
          ]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 168, textAlignVertical: 'top' },
});
