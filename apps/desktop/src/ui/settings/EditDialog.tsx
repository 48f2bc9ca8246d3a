import { useId, useState } from 'react';
import { getApiErrorText, useMutation } from '../api';
import { Button, Dialog, TextField } from '../components';

interface EditDialogProps {
  title: string;
  label: string;
  hint?: string;
  initialValue: string;
  /** Returns the error text for a trimmed `value`, or null when it is valid. */
  validateValue(value: string): string | null;
  saveValue(value: string): Promise<unknown>;
  onClose(): void;
}

/** Edits one line of text, and stays open with the text when saving fails. */
export function EditDialog({
  title,
  label,
  hint,
  initialValue,
  validateValue,
  saveValue,
  onClose,
}: EditDialogProps) {
  const formId = useId();
  const [value, setValue] = useState(initialValue);
  const [errorText, setErrorText] = useState<string | null>(null);
  const save = useMutation({
    mutationFn: (trimmedValue: string) => saveValue(trimmedValue),
    onSuccess: onClose,
    onError: (error) => setErrorText(getApiErrorText(error)),
  });

  return (
    <Dialog
      title={title}
      width={460}
      closedby="closerequest"
      onClose={onClose}
      actions={
        <>
          <Button onClick={onClose}>Cancel</Button>
          <Button type="submit" form={formId} variant="primary" isLoading={save.isPending}>
            Save
          </Button>
        </>
      }
    >
      <form
        id={formId}
        onSubmit={(event) => {
          event.preventDefault();
          const validationText = validateValue(value.trim());
          setErrorText(validationText);
          if (validationText === null) save.mutate(value.trim());
        }}
      >
        <TextField
          data-autofocus
          label={label}
          hint={hint}
          error={errorText}
          value={value}
          spellCheck={false}
          onFocus={(event) => event.target.select()}
          onChange={(event) => setValue(event.target.value)}
        />
      </form>
    </Dialog>
  );
}
