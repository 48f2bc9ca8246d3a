import { useVirtualizer } from '@tanstack/react-virtual';
import { type KeyboardEvent, useEffect, useId, useRef } from 'react';
import { useNow } from '../../app';
import type { ConversationRow } from './conversation-rows';
import styles from './ConversationList.module.css';
import { ConversationSummary } from './ConversationSummary';
import { openConversation } from './routes';

const ROW_HEIGHT = 66;

interface ConversationListProps {
  pairingId: string;
  rows: ConversationRow[];
  selectedId: string | undefined;
  /** Called when the user wants to write in the selected conversation. */
  onActivate(): void;
}

export function ConversationList({
  pairingId,
  rows,
  selectedId,
  onActivate,
}: ConversationListProps) {
  const listId = useId();
  const listRef = useRef<HTMLDivElement>(null);
  const now = useNow();
  // eslint-disable-next-line react-hooks/incompatible-library -- No memoized child receives the virtualizer.
  const virtualizer = useVirtualizer({
    count: rows.length,
    getScrollElement: () => listRef.current,
    estimateSize: () => ROW_HEIGHT,
    overscan: 4,
  });
  const items = virtualizer.getVirtualItems();
  const selectedIndex = rows.findIndex(({ id }) => id === selectedId);
  const isSelectionRendered = items.some(({ index }) => index === selectedIndex);

  useEffect(() => {
    if (selectedIndex >= 0) virtualizer.scrollToIndex(selectedIndex);
  }, [virtualizer, selectedIndex]);

  function handleKeyDown(event: KeyboardEvent) {
    const targetIndex = {
      ArrowDown: selectedIndex + 1,
      ArrowUp: selectedIndex - 1,
      Home: 0,
      End: rows.length - 1,
    }[event.key];
    const target = rows[targetIndex ?? -1];
    if (target) openConversation(target.id, { shouldReplace: true });
    else if (event.key === 'Enter') onActivate();
    else return;
    event.preventDefault();
  }

  return (
    <div
      ref={listRef}
      role="listbox"
      tabIndex={0}
      aria-label="Conversations"
      aria-activedescendant={isSelectionRendered ? `${listId}-${selectedId}` : undefined}
      className={styles.list}
      onKeyDown={handleKeyDown}
    >
      <div className={styles.rows} style={{ height: virtualizer.getTotalSize() }}>
        {items.map(({ index, start }) => {
          const row = rows[index];
          return (
            row && (
              <div
                key={row.id}
                id={`${listId}-${row.id}`}
                role="option"
                aria-selected={index === selectedIndex}
                aria-posinset={index + 1}
                aria-setsize={rows.length}
                className={styles.row}
                style={{ top: start, height: ROW_HEIGHT }}
                onClick={() => (index === selectedIndex ? onActivate() : openConversation(row.id))}
              >
                <ConversationSummary
                  pairingId={pairingId}
                  row={row}
                  now={now}
                  isSelected={index === selectedIndex}
                />
              </div>
            )
          );
        })}
      </div>
    </div>
  );
}
