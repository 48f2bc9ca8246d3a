import { create } from 'zustand';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface ConfirmationOptions {
  title: string;
  description: string;
  confirmLabel: string;
  isDanger?: boolean;
}

interface Confirmation extends ConfirmationOptions {
  id: string;
  resolve(isConfirmed: boolean): void;
}

const useConfirmations = create<{ queue: Confirmation[] }>(() => ({ queue: [] }));

/** Resolves with the user's answer. Confirmations appear one at a time. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  return new Promise((resolve) => {
    useConfirmations.setState(({ queue }) => ({
      queue: [...queue, { ...options, id: crypto.randomUUID(), resolve }],
    }));
  });
}

export function ConfirmationHost() {
  const confirmation = useConfirmations((state) => state.queue[0]);
  if (!confirmation) return null;

  const sendAnswer = (isConfirmed: boolean) => {
    useConfirmations.setState(({ queue }) => ({ queue: queue.slice(1) }));
    confirmation.resolve(isConfirmed);
  };

  return (
    <Dialog
      key={confirmation.id}
      title={confirmation.title}
      onClose={() => sendAnswer(false)}
      actions={
        <>
          <Button data-autofocus onClick={() => sendAnswer(false)}>
            Cancel
          </Button>
          <Button
            variant={confirmation.isDanger ? 'danger' : 'primary'}
            onClick={() => sendAnswer(true)}
          >
            {confirmation.confirmLabel}
          </Button>
        </>
      }
    >
      <p>{confirmation.description}</p>
    </Dialog>
  );
}
