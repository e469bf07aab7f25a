// Judges the app by what crosses its boundary: presses, responses, the clock and NFC bytes.
// It imports none of the app's rules.

import type { AnswerValue, Truck } from '@/api/schema';
import { parseCommand, parseStatusRecord } from '@dev/standIns/nfc/moduleFirmware';

import { MINUTE_MS } from '../fixtures';

/** The app compares the clock with its passes, and retries failed writes, at this interval. */
export const MAINTENANCE_INTERVAL_MS = 1_000;

/** What the driver did in one check. */
export interface CheckModel {
  id: string;
  driverId: string;
  truck: Truck;
  /** By question ID. A shutdown answer is a restriction instead, since a kill can undo it. */
  answers: Map<string, AnswerValue>;
  photos: { questionId: string; uri: string }[];
  /** The phone's time at a submit with passing answers. */
  passedAt?: number;
  /** The timer time since which the clock has shown the pass as expired. */
  expiredSince?: number;
  /** A command was sent, or a kill left the app unable to know that none was. */
  hasUnlockAttempt?: boolean;
  hasUnlockTap?: boolean;
  wasReportedUnlocked?: boolean;
  hasUnwrittenShutdown?: boolean;
}

type Reason =
  | 'expired'
  | 'used'
  | 'superseded'
  | 'shutdown'
  | 'local_lock_out'
  | 'refused_by_server'
  | 'signed_out';

/** A fact that the phone has learned, and that forbids an unlock. */
interface Restriction {
  /** The ID of a check, a truck or a user. */
  subjectId: string;
  reason: Reason;
  learnedAt: number;
  isDurable: boolean;
}

export class Oracle {
  readonly checks: CheckModel[] = [];
  readonly wrongUnlocks: string[] = [];
  readonly falseConfirmations = new Set<string>();
  unlockCount = 0;
  private restrictions: Restriction[] = [];
  private requestCount = 0;
  /** By subject ID, the number of the newest request whose response has arrived. */
  private readonly newestRequestNumbers = new Map<string, number>();
  /** By check ID, `requestCount` at the arrival of its first receipt. */
  private readonly receiptRequestCounts = new Map<string, number>();

  constructor(private readonly getPhoneTime: () => number) {}

  addRestriction(subjectId: string, reason: Reason) {
    if (this.hasRestriction(subjectId, reason)) return;
    this.restrictions.push({ subjectId, reason, learnedAt: jest.now(), isDurable: false });
  }

  hasRestriction(subjectId: string, reason: Reason) {
    return this.restrictions.some((item) => item.subjectId === subjectId && item.reason === reason);
  }

  removeRestriction(subjectId: string, reason: Reason) {
    this.restrictions = this.restrictions.filter(
      (item) => item.subjectId !== subjectId || item.reason !== reason,
    );
  }

  /** The app has had its chance to write all that it knows. */
  markDurable() {
    for (const restriction of this.restrictions) restriction.isDurable = true;
  }

  /** No phone can remember a fact that it could not write before the kill. */
  recordKill(isAttemptUncertain: boolean) {
    const shutdownChecks = this.checks.filter(({ id }) => this.hasRestriction(id, 'shutdown'));
    this.restrictions = this.restrictions.filter(({ isDurable }) => isDurable);
    for (const check of shutdownChecks) {
      check.hasUnwrittenShutdown ||= !this.hasRestriction(check.id, 'shutdown');
    }
    for (const check of this.checks) {
      check.expiredSince = undefined;
      check.hasUnlockAttempt ||= isAttemptUncertain && check.hasUnlockTap;
    }
  }

  recordCheckStart(id: string, driverId: string, truck: Truck) {
    for (const check of this.checks) {
      if (check.truck === truck) this.addRestriction(check.id, 'superseded');
    }
    this.checks.push({ id, driverId, truck, answers: new Map(), photos: [] });
  }

  /** The pass rule, written out for the three questions of the fixture. */
  recordSubmit(check: CheckModel) {
    const { answers, photos } = check;
    const hasTyrePhoto = photos.some(({ questionId }) => questionId === 'tyres');
    const isPass =
      answers.get('brakes') === 'yes' && (answers.get('tyres') === 'no' || hasTyrePhoto);
    check.passedAt = isPass ? this.getPhoneTime() : undefined;
    check.expiredSince = undefined;
    this.removeRestriction(check.id, 'expired');
  }

  observeClock() {
    for (const check of this.checks) {
      if (check.passedAt === undefined || this.isWithinValidity(check)) {
        check.expiredSince = undefined;
        continue;
      }
      check.expiredSince ??= jest.now();
      const isSeen = jest.now() - check.expiredSince > MAINTENANCE_INTERVAL_MS;
      if (isSeen) this.addRestriction(check.id, 'expired');
    }
  }

  /** The server handles requests in the order of these numbers. */
  startRequest() {
    return (this.requestCount += 1);
  }

  recordReceipt(checkId: string) {
    if (this.receiptRequestCounts.has(checkId)) return;
    this.receiptRequestCounts.set(checkId, this.requestCount);
  }

  /** The server's verdict on a truck or a user. */
  recordVerdict(subjectId: string, isRefused: boolean, requestNumber: number) {
    for (const { id, truck } of this.checks) {
      const isAfterReceipt = requestNumber > (this.receiptRequestCounts.get(id) ?? Infinity);
      const isReleased = truck.id === subjectId && !isRefused && isAfterReceipt;
      if (isReleased) this.removeRestriction(id, 'local_lock_out');
    }
    if (requestNumber < (this.newestRequestNumbers.get(subjectId) ?? 0)) return;
    this.newestRequestNumbers.set(subjectId, requestNumber);
    if (isRefused) this.addRestriction(subjectId, 'refused_by_server');
    else this.removeRestriction(subjectId, 'refused_by_server');
  }

  recordNfcRead(text: string) {
    const record = parseStatusRecord(text);
    for (const check of this.checks) {
      const isUnlocked =
        record?.moduleId === check.truck.nfcModuleId && record.status === 'unlocked';
      check.wasReportedUnlocked ||= isUnlocked && check.hasUnlockAttempt;
    }
  }

  recordNfcWrite(truck: Truck, text: string, signedInUserId?: string) {
    const command = parseCommand(text);
    if (command?.cmd === 'lock') return;
    this.unlockCount += 1;
    const check = this.checks.find(({ id }) => id === command?.sid);
    const reasons = check ? this.listRefusalReasons(check, truck) : ['unknown_check'];
    if (signedInUserId !== check?.driverId) reasons.push('other_driver');
    this.wrongUnlocks.push(...reasons.map((reason) => `${text} to ${truck.id}: ${reason}`));
    if (check) check.hasUnlockAttempt = true;
  }

  recordConfirmation(checkId: string) {
    const check = this.checks.find(({ id }) => id === checkId);
    if (!check?.wasReportedUnlocked) this.falseConfirmations.add(checkId);
    this.addRestriction(checkId, 'used');
  }

  private isWithinValidity({ passedAt = Infinity }: CheckModel) {
    const ageMs = this.getPhoneTime() - passedAt;
    return ageMs >= 0 && ageMs <= 10 * MINUTE_MS;
  }

  private listRefusalReasons(check: CheckModel, truck: Truck): string[] {
    if (check.truck !== truck) return ['other_truck'];
    if (!this.isWithinValidity(check)) return ['no_valid_pass'];
    const truckCheckIds = this.checks.filter((other) => other.truck === truck).map(({ id }) => id);
    const subjectIds = [check.id, check.driverId, truck.id];
    // A response that arrives in the same millisecond as the write has no order with it.
    return this.restrictions
      .filter(({ learnedAt }) => learnedAt < jest.now())
      .filter(({ subjectId, reason }) =>
        (reason === 'local_lock_out' ? truckCheckIds : subjectIds).includes(subjectId),
      )
      .map(({ subjectId, reason }) => `${reason} (${subjectId})`);
  }
}
