import { createSerialQueue, type Peer, runInBackground } from '@nearside/link';
import { type ErrorCode, getErrorCode, MINUTE_MS, SECOND_MS } from '@nearside/protocol';
import {
  getRemainingSendTime,
  type OutgoingText,
  SEND_TIMEOUT_MS,
  type SendReport,
  sendReported,
} from '@nearside/protocol/features/messages';
import type { FeatureContext } from '../../runtime/context';
import type { ContactsFeature } from '../contacts';
import { coalesceCalls } from '../coalesce-calls';
import { repairActivity, showInActivity } from './send-activity';
import { createSendRecords, type SendRecord, toSendReport } from './send-records';
import { getSendOutcome, type SendOutcome, validateText } from './send-rules';
import type { PreparedText } from './text-preparer';

export const SERVICE_POLL_INTERVAL_MS = 3 * SECOND_MS;
export const RADIO_TIMEOUT_MS = 2 * MINUTE_MS;

/** A text that is held up by one of these stays queued. Most concern fetching its pictures. */
const TRANSIENT_ERRORS: ErrorCode[] = [
  'no_service',
  'offline',
  'paused',
  'timeout',
  'outcome_unknown',
  'unavailable',
];

interface QueuedText {
  record: SendRecord;
  text: OutgoingText;
  /** In the monotonic clock. */
  deadline: number;
  prepared?: PreparedText;
}

interface SendQueueOptions {
  context: FeatureContext;
  peer: Peer;
  contacts: ContactsFeature;
  prepareText(text: OutgoingText): Promise<PreparedText>;
}

/** Sends one computer's texts in order. Each id reaches the radio at most once. */
export function createSendQueue({ context, peer, contacts, prepareText }: SendQueueOptions) {
  const { services, permissions, logger } = context;
  const { scheduler } = services;
  const records = createSendRecords(services.database, peer.pairingId);
  const queuedTexts = new Set<QueuedText>();
  /** A full disk delays an outcome, but does not lose it. */
  const unsavedOutcomes = new Map<SendRecord, SendOutcome>();
  const enqueueRequest = createSerialQueue();
  const enqueuePass = createSerialQueue();
  const poll = coalesceCalls(scheduler, SERVICE_POLL_INTERVAL_MS, startPass);
  let isDisposed = false;

  async function saveRecord(record: SendRecord) {
    if (!isDisposed) await records.save(record);
    if (!isDisposed) showInActivity(context, peer.pairingId, record);
  }

  /** Changes and reports nothing unless the change is stored. */
  async function updateRecord(record: SendRecord, change: SendOutcome & Partial<SendRecord>) {
    const next = { ...record, text: null, ...change, revision: record.revision + 1 };
    await saveRecord(next);
    peer.send(sendReported, toSendReport(Object.assign(record, next)));
  }

  async function saveOutcomes() {
    for (const [record, outcome] of unsavedOutcomes) {
      await updateRecord(record, outcome);
      if (unsavedOutcomes.get(record) === outcome) unsavedOutcomes.delete(record);
    }
  }

  function getRefusal(): ErrorCode | null {
    if (!peer.store.getState().profile?.enabledFeatures.includes('messages'))
      return 'feature_disabled';
    return permissions.store.getState().sms === 'granted' ? null : 'permission_needed';
  }

  /** Resolves at the radio's result or at its timeout. A result after that is still recorded. */
  function transmitText(record: SendRecord, prepared: PreparedText): Promise<void> {
    return new Promise((resolve) => {
      function finish(outcome: SendOutcome) {
        cancelTimeout();
        unsavedOutcomes.set(record, outcome);
        startPass();
        resolve();
      }
      const cancelTimeout = scheduler.schedule(RADIO_TIMEOUT_MS, () =>
        finish({ status: 'unconfirmed', error: null }),
      );
      prepared.transmit().then(
        (results) => finish(getSendOutcome(results)),
        (error) => finish({ status: 'failed', error: getErrorCode(error) }),
      );
    });
  }

  /** Returns the text once it can go to the radio, or the reason why it cannot yet. */
  async function checkReadiness(queued: QueuedText): Promise<PreparedText | ErrorCode> {
    try {
      const refusal = getRefusal();
      if (refusal) return refusal;
      queued.prepared ??= await prepareText(queued.text);
      if (!(await services.smsRadio.hasService(queued.prepared.simId))) return 'no_service';
      return peer.store.getState().isPaused ? 'paused' : queued.prepared;
    } catch (error) {
      return getErrorCode(error);
    }
  }

  async function failText(queued: QueuedText, error: ErrorCode) {
    await updateRecord(queued.record, { status: 'failed', error });
    queuedTexts.delete(queued);
  }

  async function attemptText(queued: QueuedText) {
    const { record, text } = queued;
    const readiness = await checkReadiness(queued);
    if (isDisposed) return;

    const isExpired = scheduler.getMonotonicTime() >= queued.deadline;
    const isWaiting = typeof readiness === 'string' && TRANSIENT_ERRORS.includes(readiness);
    if (isWaiting && !isExpired) {
      if (record.error !== readiness)
        await updateRecord(record, { status: 'queued', error: readiness, text });
      return;
    }

    if (isExpired) return failText(queued, 'text_expired');
    if (typeof readiness === 'string') return failText(queued, readiness);
    // Stored before the effect: after a crash from here on, the text is unconfirmed and never resent.
    await updateRecord(record, {
      status: 'sending',
      error: null,
      startedAt: scheduler.getWallTime(),
    });
    queuedTexts.delete(queued);
    if (!isDisposed) await transmitText(record, readiness);
    await saveOutcomes();
  }

  /** A waiting text holds back later ones of its conversation, which would otherwise overtake it. */
  async function attemptQueuedTexts() {
    const waitingKeys = new Set<string>();
    for (const queued of queuedTexts) {
      const key = JSON.stringify([queued.text.to, queued.text.simId]);
      if (!waitingKeys.has(key)) await attemptText(queued);
      if (queuedTexts.has(queued)) waitingKeys.add(key);
    }
  }

  function startPass() {
    const pass = enqueuePass(async () => {
      try {
        await saveOutcomes();
        await attemptQueuedTexts();
      } finally {
        if (!isDisposed && queuedTexts.size + unsavedOutcomes.size > 0) poll.trigger();
      }
    });
    runInBackground(logger, 'messages.send', pass);
  }

  async function restoreRecords() {
    for (const record of await records.listUnfinished()) {
      if (record.text) {
        const deadline =
          scheduler.getMonotonicTime() + getRemainingSendTime(record, scheduler.getWallTime());
        queuedTexts.add({ record, text: record.text, deadline });
      } else {
        unsavedOutcomes.set(record, { status: 'unconfirmed', error: null });
      }
    }
    await repairActivity(context, peer.pairingId, records);
    startPass();
  }

  async function acceptText(text: OutgoingText, requestDeadline: number): Promise<SendReport> {
    const [existing] = await records.listByIds([text.id]);
    if (existing) return toSendReport(existing);

    const now = scheduler.getMonotonicTime();
    const deadline = Math.min(requestDeadline, now + SEND_TIMEOUT_MS);
    const createdAt = scheduler.getWallTime();
    const error = validateText(text, services.device.getRegion()) ?? getRefusal();
    const record: SendRecord = {
      id: text.id,
      status: error ? 'failed' : 'queued',
      error,
      startedAt: null,
      revision: 0,
      text: error ? null : text,
      title: (await Promise.all(text.to.map(contacts.getDisplayName))).join(', '),
      createdAt,
      expiresAt: createdAt + deadline - now,
    };
    await saveRecord(record);
    const report = toSendReport(record);
    if (!error) {
      queuedTexts.add({ record, text, deadline });
      startPass();
    }
    return report;
  }

  runInBackground(logger, 'messages.restore', enqueueRequest(restoreRecords));
  peer.onDispose(async (reason) => {
    isDisposed = true;
    queuedTexts.clear();
    poll.cancel();
    if (reason === 'unpaired') await records.removeAll();
  });

  return {
    accept: (text: OutgoingText, deadline: number) =>
      enqueueRequest(() => acceptText(text, deadline)),
    /** Waits for earlier calls of `accept`, so that a missing id was never accepted. */
    listReports: (ids: string[]) =>
      enqueueRequest(async () => (await records.listByIds(ids)).map(toSendReport)),
  };
}
