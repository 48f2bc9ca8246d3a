import type { Peer } from '@nearside/link';
import { countCodePoints, deviceNameSchema, MAX_DEVICE_NAME_LENGTH } from '@nearside/protocol';
import { useState } from 'react';
import { useAction } from '../../hooks/use-action';
import { useComputerName } from '../../hooks/use-computers';
import { useRuntime } from '../../hooks/use-runtime';
import { Sheet, TextField } from '../ui';

function describeInvalidName(length: number): string {
  return length > MAX_DEVICE_NAME_LENGTH
    ? `Use ${MAX_DEVICE_NAME_LENGTH} characters or fewer`
    : 'Enter a name';
}

export function RenameSheet({ peer, onClose }: { peer: Peer; onClose(): void }) {
  const { link } = useRuntime();
  const currentName = useComputerName(peer);
  const [text, setText] = useState(currentName);
  const save = useAction((name: string) => link.rename(peer.pairingId, name).then(onClose));
  const validName = deviceNameSchema.safeParse(text).data;
  const length = countCodePoints(text.trim());

  function submit() {
    if (validName) save.run(validName);
  }

  return (
    <Sheet
      title="Rename computer"
      onClose={onClose}
      isAnswerRequired={text !== currentName}
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: onClose },
        { label: 'Save', isDisabled: !validName, isLoading: save.isPending, onPress: submit },
      ]}
    >
      <TextField
        label="Name"
        hint={`${length} / ${MAX_DEVICE_NAME_LENGTH}`}
        error={validName ? null : describeInvalidName(length)}
        defaultValue={currentName}
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
