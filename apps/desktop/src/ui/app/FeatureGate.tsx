import type { FeatureId } from '@nearside/protocol';
import type { ReactNode } from 'react';
import { IoCloudOffline, IoPauseCircle } from 'react-icons/io5';
import { Banner, Button, EmptyState } from '../components';
import { openDialog } from './dialogs';
import styles from './FeatureGate.module.css';
import { getRefusal, usePhone, type FeatureRequirements } from './phones';
import { describeRefusal } from './refusal-texts';

interface FeatureGateProps extends FeatureRequirements {
  pairingId: string;
  feature: FeatureId;
  /** For the sidebar. */
  isCompact?: boolean;
  /** While offline or paused, keeps `children` mounted below a banner. */
  isUsableOffline?: boolean;
  /** Replaces the explanation in that banner while offline. */
  offlineNote?: string;
  children: ReactNode;
}

/** Renders `children` when `feature` can be used, and otherwise the reason and its fix. */
export function FeatureGate({
  pairingId,
  feature,
  isCompact,
  isUsableOffline,
  offlineNote,
  children,
  ...requirements
}: FeatureGateProps) {
  const phone = usePhone(pairingId);
  if (!phone) return null;

  const refusal = getRefusal(phone, feature, requirements);
  const text = refusal && describeRefusal(refusal, phone, feature, requirements);
  const hasBanner = isUsableOffline && (refusal === 'offline' || refusal === 'paused');
  const hasHelp = !isCompact && (refusal === 'offline' || refusal === 'local_network_required');

  if (text && !hasBanner) {
    return (
      <EmptyState
        illustration={text.illustration}
        title={text.title}
        description={text.fix}
        isCompact={isCompact}
      >
        {hasHelp && (
          <Button onClick={() => openDialog('connectionHelp')}>Why can’t I connect?</Button>
        )}
      </EmptyState>
    );
  }
  return (
    <>
      {text && (
        <Banner
          tone={text.tone}
          icon={refusal === 'offline' ? IoCloudOffline : IoPauseCircle}
          title={text.title}
          className={styles.banner}
        >
          {(refusal === 'offline' && offlineNote) || text.fix}
        </Banner>
      )}
      {children}
    </>
  );
}
