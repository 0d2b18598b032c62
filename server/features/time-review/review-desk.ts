import { randomUUID } from 'node:crypto';
import { Refusal } from '../../../core/contract/refusal';
import type {
  EntryValues,
  TimeAction,
} from '../../../core/contract/time-review.contract';
import { toIso, type Span } from '../../../core/rules/durations';
import {
  approved,
  entriesInTheWay,
  outcomeOfClaim,
  requireLocksUntouched,
} from '../../../core/rules/entries/decisions';
import { extentOf, type Entry } from '../../../core/rules/entries/entry';
import { wallTimeOf } from '../../../core/rules/workdays';
import { found, type Caller } from '../../services/work';
import { lockUser, type UserRow } from '../people';
import { selectSite } from '../sites';
import {
  answerClaim,
  readTimeline,
  saveRevisions,
  selectClaimsOn,
  settle,
  toInterval,
  type PunchRow,
  type Timeline,
} from '../timeclock';
import { bookAdjustments } from './adjustments.service';
import { insertEvents, selectEventsOf } from './history.queries';
import { tellAboutTime } from './time-alerts';
import type { TimeEventRow } from './time-review.tables';

/** No request takes more steps on one entry. */
const STEPS_PER_VERSION = 4;

/** Only an admin decides their own time. */
export function mayDecideFor(caller: Caller, userId: string): boolean {
  return (
    caller.role === 'manager' && (caller.isAdmin || userId !== caller.userId)
  );
}

interface Step {
  action: TimeAction;
  before: Entry | undefined;
  after: Entry;
  reason: string | null;
}

/** A manager's decisions on one person's time. They are made under that person's lock, and stored together by `save`. */
export class ReviewDesk {
  private entries: Entry[];
  private readonly steps: Step[] = [];
  private readonly punches: PunchRow[] = [];

  private constructor(
    private readonly caller: Caller,
    readonly person: UserRow,
    readonly timeline: Timeline,
  ) {
    this.entries = settle(caller, timeline);
  }

  /** `span` holds every entry to be decided, as it is and as it will be. */
  static async open(
    caller: Caller,
    userId: string,
    span: Span,
  ): Promise<ReviewDesk> {
    const person = found(await lockUser(caller, userId), 'userId');
    if (!mayDecideFor(caller, userId)) {
      throw new Refusal('own_time');
    }
    return new ReviewDesk(
      caller,
      person,
      await readTimeline(caller, userId, span),
    );
  }

  /** The entry as it now stands, provided that it is the version which the manager saw. */
  entry(id: string, version?: number): Entry {
    const entry = this.entries.find(each => each.id === id);
    const isStale =
      version !== undefined &&
      version !== this.timeline.stored.get(id)?.version;
    if (!entry || isStale || this.timeline.fixedIds.has(id)) {
      throw new Refusal('changed_meanwhile');
    }
    return entry;
  }

  inTheWayOf(entry: Entry): Entry[] {
    return entriesInTheWay(entry, this.entries, this.caller.now);
  }

  /** The paid trips that led to or from this entry. */
  travelBeside(entry: Entry): Entry[] {
    const { start, end } = extentOf(entry);
    return this.entries.filter(
      trip =>
        trip.travel === 'paid_here' &&
        (trip.out?.at === start || trip.in?.at === end),
    );
  }

  async requireClearWay(entry: Entry): Promise<void> {
    const [other] = this.inTheWayOf(entry);
    if (other) {
      throw new Refusal('entry_overlap', {
        entryId: other.id,
        siteName: found(await selectSite(this.caller, other.siteId)).name,
        ...wallTimeOf(extentOf(other).start, this.caller.company.timezone),
      });
    }
  }

  record(
    action: TimeAction,
    after: Entry,
    reason: string | undefined,
    punches: PunchRow[] = [],
  ): void {
    const before = this.entries.find(({ id }) => id === after.id);
    this.steps.push({ action, before, after, reason: reason ?? null });
    this.punches.push(...punches);
    // Approving time that already counts changes no other entry, which keeps a bulk approval quick.
    this.entries =
      action === 'approved' && before?.standing === 'counted'
        ? this.entries.map(entry => (entry === before ? after : entry))
        : settle(this.caller, { ...this.timeline, entries: this.entries }, [
            after,
          ]);
  }

  async approve(id: string, reason?: string): Promise<void> {
    const entry = this.entry(id);
    if (entry.decision !== 'approved' || entry.questioned) {
      const decided = approved(entry, this.timeline.locks, this.caller.now);
      await this.requireClearWay(entry);
      this.record('approved', decided, reason);
    }
  }

  void(id: string, reason: string | undefined): void {
    const entry = this.entry(id);
    const voided: Entry = { ...entry, decision: 'void', questioned: false };
    if (entry.decision !== 'void') {
      requireLocksUntouched(entry, voided, this.timeline.locks);
      this.record('voided', voided, reason);
    }
  }

  async save(): Promise<void> {
    const { caller, timeline, steps } = this;
    const entries = settle(caller, { ...timeline, entries: this.entries });
    await saveRevisions(caller, [
      { timeline, entries, newPunches: this.punches },
    ]);
    const events: TimeEventRow[] = [];
    for (const step of steps) {
      const earlier = events.filter(({ entryId }) => entryId === step.after.id);
      events.push(await this.eventOf(step, earlier.length));
    }
    await insertEvents(caller, events);
    await bookAdjustments(caller, this.person.id, steps);
    for (const { id, action, reason } of events) {
      if (action === 'added' || action === 'corrected' || action === 'voided') {
        await tellAboutTime(caller, this.person, id, action, reason);
      }
    }
    for (const step of steps) {
      if (
        step.after.decision &&
        step.action !== 'travel_declined' &&
        step.before?.flags.includes('claim')
      ) {
        await this.answerClaims(step);
      }
    }
  }

  private async describe(entry: Entry | undefined): Promise<string | null> {
    const values: EntryValues | undefined = entry && {
      start: toIso(entry.in?.at ?? null),
      end: toIso(entry.out?.at ?? null),
      siteId: entry.siteId,
      siteName: found(await selectSite(this.caller, entry.siteId)).name,
      breaks: entry.breaks.map(toInterval),
    };
    return values ? JSON.stringify(values) : null;
  }

  private async eventOf(
    { action, before, after, reason }: Step,
    earlierSteps: number,
  ): Promise<TimeEventRow> {
    const { companyId, now, userId } = this.caller;
    const version = this.timeline.stored.get(after.id)?.version ?? 0;
    const showsValues = action !== 'approved' && action !== 'travel_declined';
    return {
      id: randomUUID(),
      companyId,
      userId: this.person.id,
      entryId: after.id,
      action,
      at: now,
      step: version * STEPS_PER_VERSION + earlierSteps,
      actorId: userId,
      reason,
      before: await this.describe(showsValues ? before : undefined),
      after: await this.describe(showsValues ? after : undefined),
    };
  }

  private async answerClaims({ after: entry, reason }: Step): Promise<void> {
    const { caller } = this;
    const claims = await selectClaimsOn(caller, [entry.id]);
    const corrections = (await selectEventsOf(caller, [entry.id])).filter(
      ({ action }) => action === 'corrected',
    );
    const additions = this.steps.filter(({ action }) => action === 'added');
    const added = additions.map(({ after }) => extentOf(after));
    for (const claim of claims.filter(({ status }) => status === 'pending')) {
      const correction = corrections.findLast(
        ({ at }) => at >= claim.createdAt,
      );
      const answer = reason ?? (additions[0] ?? correction)?.reason ?? null;
      await answerClaim(caller, claim.id, {
        status: outcomeOfClaim(claim, entry, Boolean(correction), added),
        answer,
      });
      await tellAboutTime(caller, this.person, claim.id, 'answered', answer);
    }
  }
}
