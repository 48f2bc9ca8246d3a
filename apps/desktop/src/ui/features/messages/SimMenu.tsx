import type { Sim } from '@nearside/protocol/features/messages';
import { IoHardwareChipOutline } from 'react-icons/io5';
import { Button, Menu } from '../../components';

interface SimMenuProps {
  sims: Sim[];
  selected: Sim;
  onSelect(simId: number): void;
}

export function SimMenu({ sims, selected, onSelect }: SimMenuProps) {
  return (
    <Menu
      label="SIM"
      placement="topStart"
      items={sims.map(({ id, name }) => ({
        label: name,
        isChecked: id === selected.id,
        onSelect: () => onSelect(id),
      }))}
      renderTrigger={(props) => (
        <Button
          variant="ghost"
          size="small"
          icon={IoHardwareChipOutline}
          aria-label={`SIM: ${selected.name}`}
          {...props}
        >
          {selected.name}
        </Button>
      )}
    />
  );
}
