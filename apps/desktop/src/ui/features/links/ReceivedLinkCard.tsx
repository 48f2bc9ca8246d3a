import { getUrlHost } from '@nearside/protocol/features/links';
import { IoClose, IoLinkOutline, IoOpenOutline } from 'react-icons/io5';
import { trpc, useMutation, useSubscription } from '../../api';
import { showErrorToast, type PhoneProps } from '../../app';
import { Button, CopyButton, IconButton } from '../../components';
import styles from './Links.module.css';

/** Shows the newest link from the phone. Opening or dismissing it reveals the next one. */
export function ReceivedLinkCard({ pairingId }: PhoneProps) {
  const links = useSubscription(trpc.links.observe.subscriptionOptions({ pairingId })).data ?? [];
  const open = useMutation(trpc.links.open.mutationOptions({ onError: showErrorToast }));
  const dismiss = useMutation(trpc.links.dismiss.mutationOptions({ onError: showErrorToast }));
  const [link] = links;
  if (!link) return null;

  const { id, url } = link;
  const { pathname, search, hash } = new URL(url);
  const path = pathname + search + hash;
  return (
    <section aria-label="Link from your phone" className={styles.card}>
      <div className={styles.header}>
        <IoLinkOutline aria-hidden />
        <span>{links.length > 1 ? `Link 1 of ${links.length}` : 'Link from your phone'}</span>
        <CopyButton key={id} text={url} label="Copy link" size="small" isIconOnly />
        <IconButton
          icon={IoClose}
          label="Dismiss link"
          size="small"
          onClick={() => dismiss.mutate({ pairingId, id })}
        />
      </div>
      <div aria-live="polite" title={url} className={styles.address}>
        <strong>{getUrlHost(url)}</strong>
        {path !== '/' && <span className="truncate">{path}</span>}
      </div>
      <Button
        variant="primary"
        size="small"
        icon={IoOpenOutline}
        isLoading={open.isPending}
        onClick={() => open.mutate({ pairingId, id })}
      >
        Open
      </Button>
    </section>
  );
}
