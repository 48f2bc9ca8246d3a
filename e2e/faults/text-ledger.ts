import type { Role } from '@nearside/protocol';

interface TextHistory {
  /** How often the radio was given the text, and how often the carrier took it. */
  transmissionCount: number;
  deliveryCount: number;
  isAccepted: boolean;
  /** Why the user believes that the text did not go out, once they were told so. */
  notSentClaim: string | null;
  statuses: Partial<Record<Role, string>>;
}

/** Compares what the user was told about each text with what the radio did. Bodies are unique. */
export class TextLedger {
  private readonly texts = new Map<string, TextHistory>();
  private readonly violations = new Set<string>();

  createBody(): string {
    const body = `text ${this.texts.size}`;
    this.texts.set(body, {
      transmissionCount: 0,
      deliveryCount: 0,
      isAccepted: false,
      notSentClaim: null,
      statuses: {},
    });
    return body;
  }

  recordAcceptance(body: string): void {
    this.texts.get(body)!.isAccepted = true;
  }

  /** The text may or may not have left the outbox. */
  recordUnknownCancellation(body: string): void {
    this.texts.get(body)!.isAccepted = false;
  }

  recordTransmission(body: string, isDelivered: boolean): void {
    const text = this.texts.get(body)!;
    text.transmissionCount++;
    if (isDelivered) text.deliveryCount++;
  }

  recordNotSentClaim(body: string, claim: string): void {
    this.texts.get(body)!.notSentClaim ??= claim;
  }

  recordStatus(body: string, role: Role, status: string): void {
    const text = this.texts.get(body)!;
    text.statuses[role] = status;
    if (status === 'failed') this.recordNotSentClaim(body, `failed on the ${role}`);
    if (status === 'sent' && text.deliveryCount === 0) {
      this.violations.add(`${body} was reported sent on the ${role}, but was not sent`);
    }
  }

  countDelivered(): number {
    return [...this.texts.values()].filter(({ deliveryCount }) => deliveryCount > 0).length;
  }

  /** `outbox` is the companion's final outbox, which a sent text has left or soon leaves. */
  listViolations(outbox: { body: string; status: string }[]): string[] {
    const violations = [...this.violations];
    for (const [body, text] of this.texts) {
      const { deliveryCount, notSentClaim, statuses } = text;
      const status = outbox.find((item) => item.body === body)?.status ?? 'sent';
      if (text.transmissionCount > 1) violations.push(`${body} was sent twice`);
      if (deliveryCount > 0 && notSentClaim)
        violations.push(`${body} was sent although ${notSentClaim}`);
      if (!text.isAccepted) continue;
      if (status === 'sent' && deliveryCount === 0 && !notSentClaim)
        violations.push(`${body} was lost`);
      if (status === 'queued' || status === 'sending') violations.push(`${body} stays ${status}`);
      const isListed = status !== 'sent';
      if (isListed && statuses.phone === 'sent') {
        violations.push(`${body} is sent on the phone, but ${status} on the desktop`);
      }
      if (statuses.phone === 'queued' || statuses.phone === 'sending') {
        violations.push(`${body} stays ${statuses.phone} on the phone`);
      }
    }
    return violations;
  }
}
