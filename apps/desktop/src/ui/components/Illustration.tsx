import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import {
  IoAlert,
  IoBan,
  IoCall,
  IoCheckmark,
  IoCloudOffline,
  IoLockClosed,
  IoNotifications,
  IoPause,
  IoPower,
  IoSearch,
  IoSwapVertical,
  IoTime,
  IoWifi,
} from 'react-icons/io5';
import styles from './Illustration.module.css';
import type { Tone } from './tone';

const { surface, line, accent, tint, onAccent } = styles;

function Emblem({ icon: Icon, tone }: { icon: IconType; tone: Tone }) {
  return (
    <g data-tone={tone}>
      <circle cx="108" cy="82" r="20" className={styles.emblem} />
      <Icon x={98} y={72} size={20} className={styles.emblemIcon} />
    </g>
  );
}

const PHONE = (
  <>
    <rect x="52" y="10" width="56" height="100" rx="12" className={surface} />
    <rect x="73" y="16" width="14" height="4" rx="2" className={line} />
    <rect x="60" y="30" width="40" height="20" rx="5" className={tint} />
    <rect x="60" y="57" width="32" height="5" rx="2.5" className={line} />
    <rect x="60" y="68" width="20" height="5" rx="2.5" className={line} />
  </>
);

const LIST = [20, 48, 76].map((y) => (
  <g key={y}>
    <rect x="34" y={y} width="88" height="23" rx="7" className={surface} />
    <circle cx="46" cy={y + 11.5} r="5.5" className={tint} />
    <rect x="57" y={y + 9} width="42" height="5" rx="2.5" className={line} />
  </g>
));

const SCENES = {
  messages: (
    <>
      <path
        d="M36 22h58a12 12 0 0 1 12 12v16a12 12 0 0 1-12 12H27a3 3 0 0 1-3-3V34a12 12 0 0 1 12-12Z"
        className={surface}
      />
      <rect x="36" y="34" width="56" height="5" rx="2.5" className={line} />
      <rect x="36" y="45" width="34" height="5" rx="2.5" className={line} />
      <path
        d="M84 68h40a12 12 0 0 1 12 12v17a3 3 0 0 1-3 3H84a12 12 0 0 1-12-12v-8a12 12 0 0 1 12-12Z"
        className={accent}
      />
      {[92, 104, 116].map((x) => (
        <circle key={x} cx={x} cy="84" r="3.5" className={onAccent} />
      ))}
    </>
  ),
  photos: (
    <>
      <rect
        x="32"
        y="26"
        width="78"
        height="62"
        rx="9"
        transform="rotate(-11 71 57)"
        className={surface}
      />
      <rect x="48" y="34" width="80" height="64" rx="9" className={surface} />
      <circle cx="109" cy="52" r="7" className={tint} />
      <path
        d="M55 86V78l19-20 18 19 10-9 19 15v3a5 5 0 0 1-5 5H60a5 5 0 0 1-5-5Z"
        className={accent}
      />
    </>
  ),
  apps: (
    <>
      <rect x="36" y="16" width="88" height="88" rx="16" className={surface} />
      {[0, 1, 2].flatMap((row) =>
        [0, 1, 2].map((column) => (
          <rect
            key={`${row}-${column}`}
            x={47 + column * 24}
            y={27 + row * 24}
            width="18"
            height="18"
            rx="5.5"
            className={[tint, line, accent, line][(row * 3 + column) % 4]}
          />
        )),
      )}
    </>
  ),
  screen: (
    <>
      <rect x="24" y="20" width="112" height="74" rx="9" className={surface} />
      <rect x="60" y="100" width="40" height="5" rx="2.5" className={line} />
      <rect x="64" y="28" width="32" height="58" rx="7" className={accent} />
      <rect x="75" y="32" width="10" height="3" rx="1.5" className={onAccent} />
      <path d="m90 60 21 12-9.5 2.5L97 83Z" className={styles.cursor} />
    </>
  ),
  files: (
    <>
      <path
        d="M56 14h32l22 22v60a9 9 0 0 1-9 9H56a9 9 0 0 1-9-9V23a9 9 0 0 1 9-9Z"
        className={surface}
      />
      <path d="m88 14 22 22H95a7 7 0 0 1-7-7Z" className={tint} />
      <rect x="58" y="50" width="36" height="5" rx="2.5" className={line} />
      <rect x="58" y="61" width="24" height="5" rx="2.5" className={line} />
      <Emblem icon={IoSwapVertical} tone="info" />
    </>
  ),
  calls: (
    <>
      {PHONE}
      <Emblem icon={IoCall} tone="success" />
    </>
  ),
  notifications: (
    <>
      {LIST}
      <Emblem icon={IoNotifications} tone="info" />
    </>
  ),
  search: (
    <>
      {LIST}
      <Emblem icon={IoSearch} tone="info" />
    </>
  ),
  done: (
    <>
      {PHONE}
      <Emblem icon={IoCheckmark} tone="success" />
    </>
  ),
  offline: (
    <>
      {PHONE}
      <Emblem icon={IoCloudOffline} tone="neutral" />
    </>
  ),
  paused: (
    <>
      {PHONE}
      <Emblem icon={IoPause} tone="warning" />
    </>
  ),
  off: (
    <>
      {PHONE}
      <Emblem icon={IoPower} tone="info" />
    </>
  ),
  permission: (
    <>
      {PHONE}
      <Emblem icon={IoLockClosed} tone="warning" />
    </>
  ),
  unsupported: (
    <>
      {PHONE}
      <Emblem icon={IoBan} tone="neutral" />
    </>
  ),
  network: (
    <>
      {PHONE}
      <Emblem icon={IoWifi} tone="info" />
    </>
  ),
  expired: (
    <>
      {PHONE}
      <Emblem icon={IoTime} tone="warning" />
    </>
  ),
  error: (
    <>
      {PHONE}
      <Emblem icon={IoAlert} tone="error" />
    </>
  ),
} satisfies Record<string, ReactNode>;

export type IllustrationName = keyof typeof SCENES;

export function Illustration({ name, width = 176 }: { name: IllustrationName; width?: number }) {
  return (
    <svg aria-hidden viewBox="0 0 160 120" width={width}>
      <circle cx="80" cy="60" r="58" className={styles.backdrop} />
      <circle cx="14" cy="74" r="3" className={tint} />
      <circle cx="146" cy="36" r="4" className={tint} />
      <circle cx="134" cy="15" r="2" className={accent} />
      {SCENES[name]}
    </svg>
  );
}
