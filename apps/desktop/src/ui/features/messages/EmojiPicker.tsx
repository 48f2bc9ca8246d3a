import type { KeyboardEvent } from 'react';
import { IoHappyOutline } from 'react-icons/io5';
import { IconButton, Popover } from '../../components';
import styles from './EmojiPicker.module.css';

const COLUMN_COUNT = 8;
const EMOJI = [
  '😀 😄 😂 🤣 😊 🙂 😉 😍',
  '🥰 😘 😎 🤗 🤔 😅 😴 🙃',
  '😮 😢 😭 😡 🙄 😬 🥳 🤒',
  '👍 👎 👌 👏 🙌 🙏 💪 👋',
  '❤️ 💙 💔 🔥 ✨ 🎉 🎂 🎁',
  '☕ 🍕 🍻 🍷 ☀️ 🌧️ 🐶 🐱',
  '🏠 🚗 ✈️ ⏰ 📞 ✅ ❌ 💯',
].flatMap((row) => row.split(' '));

function moveFocus(event: KeyboardEvent<HTMLElement>) {
  const step = { ArrowLeft: -1, ArrowRight: 1, ArrowUp: -COLUMN_COUNT, ArrowDown: COLUMN_COUNT }[
    event.key
  ];
  if (!step) return;
  event.preventDefault();
  const buttons = [...event.currentTarget.querySelectorAll('button')];
  buttons[buttons.findIndex((button) => button === event.target) + step]?.focus();
}

export function EmojiPicker({ onSelect }: { onSelect(emoji: string): void }) {
  return (
    <Popover
      label="Emoji"
      placement="topStart"
      onKeyDown={moveFocus}
      renderTrigger={(props) => <IconButton icon={IoHappyOutline} label="Add emoji" {...props} />}
    >
      {(close) => (
        <div
          className={styles.grid}
          style={{ gridTemplateColumns: `repeat(${COLUMN_COUNT}, auto)` }}
        >
          {EMOJI.map((emoji, index) => (
            <button
              key={emoji}
              type="button"
              tabIndex={index === 0 ? 0 : -1}
              onClick={() => {
                close();
                onSelect(emoji);
              }}
            >
              {emoji}
            </button>
          ))}
        </div>
      )}
    </Popover>
  );
}
