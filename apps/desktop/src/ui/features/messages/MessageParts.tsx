import type { SendStatus } from '@nearside/protocol/features/messages';
import Linkify from 'linkify-react';
import type { Opts } from 'linkifyjs';
import type { MouseEvent } from 'react';
import { api } from '../../api';
import { showErrorToast } from '../../app';
import styles from './Message.module.css';
import { SEND_STATUS_STYLES } from './send-status';

/** The window is a bare app window, so a link opens in the user's own browser. */
function openLink(event: MouseEvent<HTMLAnchorElement>) {
  event.preventDefault();
  api.app.openUrl.mutate({ url: event.currentTarget.href }).catch(showErrorToast);
}

const LINK_OPTIONS: Opts = {
  defaultProtocol: 'https',
  validate: (_text, _type, token) => /^https?:/i.test(token.toHref('https')),
  attributes: { onClick: openLink },
};

export function Bubble({ body }: { body: string }) {
  if (body === '') return null;
  return (
    <p dir="auto" className={styles.bubble}>
      <Linkify options={LINK_OPTIONS}>{body}</Linkify>
    </p>
  );
}

export function StatusLabel({ status, reason }: { status: SendStatus; reason?: string | null }) {
  const { label, icon: Icon, tone } = SEND_STATUS_STYLES[status];
  return (
    <span data-tone={tone} className={styles.status}>
      <Icon aria-hidden />
      {reason ? `${label} · ${reason}` : label}
    </span>
  );
}
