import type { FocusedNode, NodeRole } from '@nearside/protocol/features/a11y';
import type { IconType } from 'react-icons';
import {
  IoBookmarkOutline,
  IoCheckboxOutline,
  IoChevronDownCircleOutline,
  IoCreateOutline,
  IoEyeOffOutline,
  IoHourglassOutline,
  IoImageOutline,
  IoKeyOutline,
  IoLockClosedOutline,
  IoNavigateCircleOutline,
  IoOptionsOutline,
  IoRadioButtonOnOutline,
  IoTextOutline,
  IoToggleOutline,
} from 'react-icons/io5';
import { LoadingState, Pill } from '../../components';
import styles from './Reader.module.css';
import type { ReadingState } from './reading-session';
import {
  EMPTY_SCREEN_TEXT,
  listStates,
  REFUSAL_TEXTS,
  ROLE_NAMES,
  UNLABELED_TEXT,
} from './utterances';

const ROLE_ICONS: Record<NodeRole, IconType> = {
  text: IoTextOutline,
  heading: IoBookmarkOutline,
  button: IoNavigateCircleOutline,
  checkbox: IoCheckboxOutline,
  switch: IoToggleOutline,
  radio: IoRadioButtonOnOutline,
  dropdown: IoChevronDownCircleOutline,
  slider: IoOptionsOutline,
  progress: IoHourglassOutline,
  image: IoImageOutline,
  field: IoCreateOutline,
  password: IoKeyOutline,
};

function NodeDetails({ node }: { node: FocusedNode }) {
  const Icon = ROLE_ICONS[node.role];
  return (
    <div className={styles.focus} data-tone="info">
      <Icon aria-hidden />
      <div>
        <p className={styles.label}>
          <bdi>{node.label || UNLABELED_TEXT}</bdi>
        </p>
        {node.value && (
          <p className={styles.value}>
            <bdi>{node.value}</bdi>
          </p>
        )}
        <div className={styles.states}>
          <Pill tone="info">{ROLE_NAMES[node.role]}</Pill>
          {listStates(node).map((state) => (
            <Pill key={state}>{state}</Pill>
          ))}
        </div>
      </div>
    </div>
  );
}

/** Shows the focused node, or why there is none. */
export function FocusCard({ state: { status, node, refusal } }: { state: ReadingState }) {
  if (status === 'starting') return <LoadingState label="Reading your phone" />;
  if (node) return <NodeDetails node={node} />;
  return (
    <div className={styles.focus} data-tone="warning">
      {refusal ? <IoLockClosedOutline aria-hidden /> : <IoEyeOffOutline aria-hidden />}
      <p className={styles.reason}>{refusal ? REFUSAL_TEXTS[refusal] : EMPTY_SCREEN_TEXT}</p>
    </div>
  );
}
