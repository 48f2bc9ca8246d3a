import { useState } from 'react';
import styles from './NotificationText.module.css';
import type { NotificationView } from './types';

const COLLAPSED_LINE_COUNT = 3;
const COLLAPSED_TEXT_LENGTH = 110;

const graphemeSegmenter = new Intl.Segmenter();

function shortenText(text: string): string {
  const graphemes = Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
  if (graphemes.length <= COLLAPSED_TEXT_LENGTH) return text;
  return `${graphemes.slice(0, COLLAPSED_TEXT_LENGTH).join('').trimEnd()}…`;
}

/** A one-to-one conversation names its sender in the title, and not on each line. */
function listParagraphs({ title, text, lines }: NotificationView) {
  if (lines.length === 0) return text ? [{ speaker: '', text }] : [];
  const isMonologue = lines.every(({ sender }) => sender === title);
  return lines.map(({ sender, text: lineText }) => ({
    speaker: isMonologue ? '' : (sender ?? 'You'),
    text: lineText,
  }));
}

export function NotificationText({ notification }: { notification: NotificationView }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const paragraphs = listParagraphs(notification);
  const isLong =
    paragraphs.length > COLLAPSED_LINE_COUNT ||
    paragraphs.some(({ text }) => shortenText(text) !== text);
  const shownParagraphs = isExpanded ? paragraphs : paragraphs.slice(-COLLAPSED_LINE_COUNT);

  return (
    <div className={styles.text}>
      {shownParagraphs.map(({ speaker, text }, index) => (
        <p key={index}>
          {speaker && (
            <span className={styles.speaker}>
              <bdi>{speaker}</bdi>:{' '}
            </span>
          )}
          <bdi>{isExpanded ? text : shortenText(text)}</bdi>
        </p>
      ))}
      {isLong && (
        <button
          type="button"
          aria-expanded={isExpanded}
          className={styles.expander}
          onClick={() => setIsExpanded(!isExpanded)}
        >
          {isExpanded ? 'Show less' : 'Show all'}
        </button>
      )}
    </div>
  );
}
