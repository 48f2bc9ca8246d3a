import { useState } from 'react';
import { useAction } from '../../hooks/use-action';
import { useRuntime } from '../../hooks/use-runtime';
import { BulletList, Row, Sheet, showToast } from '../ui';

const EFFECTS = [
  { icon: 'unlink-outline', text: 'Every computer is unpaired.' },
  {
    icon: 'phone-portrait-outline',
    text: 'Nearside’s keys, history and settings are erased from this phone.',
  },
  {
    icon: 'cloud-outline',
    text: 'Anything on the relay is erased, along with the feedback you sent.',
  },
] as const;

export function DeleteDataRow() {
  const runtime = useRuntime();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const deleteData = useAction(async () => {
    await runtime.deleteMyData();
    close();
    showToast('Nearside’s data is deleted from this phone');
  });

  return (
    <>
      <Row
        icon="trash-outline"
        tone="error"
        title="Delete my data"
        subtitle="From this phone and the relay"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          icon="trash-outline"
          tone="error"
          title="Delete your data?"
          message="This cannot be undone. Your own texts, photos and files are not touched."
          onClose={close}
          actions={[
            { label: 'Cancel', variant: 'secondary', onPress: close },
            {
              label: 'Delete',
              variant: 'destructive',
              isLoading: deleteData.isPending,
              onPress: deleteData.run,
            },
          ]}
        >
          <BulletList items={EFFECTS} />
        </Sheet>
      )}
    </>
  );
}
