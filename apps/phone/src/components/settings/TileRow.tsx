import { useState } from 'react';
import { useAction } from '../../hooks/use-action';
import { useServices } from '../../hooks/use-runtime';
import { BulletList, Row, Sheet, showToast } from '../ui';

const MANUAL_STEPS = [
  { icon: 'arrow-down-outline', text: 'Swipe down twice from the top of the screen.' },
  { icon: 'pencil-outline', text: 'Tap the pencil to edit the tiles.' },
  { icon: 'move-outline', text: 'Drag Nearside up among your tiles.' },
] as const;

export function TileRow() {
  const { linkService } = useServices();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const closeHelp = () => setIsHelpOpen(false);
  const addTile = useAction(async () => {
    const result = await linkService.requestAddTile();
    if (result === 'added') showToast('The tile is in Quick Settings');
    if (result === 'unavailable') setIsHelpOpen(true);
  });

  return (
    <>
      <Row
        icon="grid-outline"
        title="Add Quick Settings tile"
        subtitle="Pause and resume with one tap"
        onPress={addTile.run}
      />
      {isHelpOpen && (
        <Sheet
          title="Add the tile yourself"
          message="This phone does not let apps add a tile for you."
          onClose={closeHelp}
          actions={[{ label: 'OK', onPress: closeHelp }]}
        >
          <BulletList items={MANUAL_STEPS} />
        </Sheet>
      )}
    </>
  );
}
