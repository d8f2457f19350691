import {
  type AlarmState,
  type CalendarDate,
  type CancelReason,
  type Channel,
  type CloseReason,
  type DeviceInput,
  type Instant,
  type LocatedBy,
  type LocationMode,
  type NoticeKind,
  type RecipientResponse,
  type Task,
} from '@cpr-alert/core';
import { type Generated, type Kysely } from 'kysely';

import { type ImportedTables } from './imported-tables';

/** SQLite has no booleans, so both dialects store these. */
export type Flag = 0 | 1;
type Json = string;

export function toFlag(value: boolean): Flag {
  return value ? 1 : 0;
}

export interface Tables extends ImportedTables {
  /** One row. Updating it is the lock that every write takes first. */
  counter: { revision: number; lastMessageId: number };
  secrets: { name: string; value: string };

  /** Personal data, as padded JSON. Write it only through `writeSlot`. */
  slots: { id: number; content: Json };

  signInAttempts: {
    phoneDigest: string;
    codeHash: string | null;
    codeExpiresAt: Instant;
    /** When each of the last hour's codes was sent. */
    sentAt: Json;
    failures: number;
    lockedUntil: Instant;
    touchedAt: Instant;
  };
  sessions: { tokenHash: string; volunteerId: string; revision: number; replaced: Generated<Flag> };

  volunteers: {
    id: string;
    detailsSlot: number;
    phoneTail: string;
    photoSlot: number | null;
    /** Null while they have no photo. */
    photoRevision: number | null;
    volunteerCode: string;
    createdAt: Instant;
    cprCertDate: CalendarDate | null;
    /** When they registered, and so gave consent. */
    registeredAt: Instant | null;
    pausedUntil: CalendarDate | null;
    availableNow: Generated<Flag>;
    blocks: Generated<Json>;
    /** The municipality of their first address. */
    region: string | null;
  };
  devices: {
    volunteerId: string;
    tokenHash: string;
    platform: DeviceInput['platform'];
    pushToken: string;
    locationMode: LocationMode;
    notificationsAllowed: Flag;
  };

  /** All that selection needs of a volunteer, in one row that every node follows by its revision. */
  roster: {
    volunteerId: string;
    revision: number;
    factsRevision: number;
    /** Null is the tombstone of a deleted account. */
    facts: string | null;
    fixLat: number | null;
    fixLng: number | null;
    fixAt: Instant | null;
  };

  alarms: {
    /** Sorts by age. */
    id: string;
    incidentId: string;
    createdAt: Instant;
    victimLat: number;
    victimLng: number;
    victimAddressText: string;
    requiredCpr: number;
    requiredAed: number;
    state: AlarmState;
    closeReason: CloseReason | null;
    latestRound: number;
    leftOut: Json;
    /** The latest versions, newest first, from which a node can bring its copy up to date. */
    versions: Json;
    /** The next deadline; null once closed. */
    dueAt: Instant | null;
    firstArrivalAt: Instant | null;
    /** Null until it has been looked up, which an alarm never waits for. */
    region: string | null;
  };
  /** Copied while the alarm lasts, so that an import cannot take away an AED that someone is running for. */
  offeredAeds: { alarmId: string; aedId: string; aed: Json };
  recipients: {
    alarmId: string;
    /** After the account's deletion, a random id that belongs to nobody. */
    volunteerId: string;
    round: number;
    locatedBy: LocatedBy;
    distanceM: number;
    task: Task;
    aedId: string | null;
    notifiedAt: Instant;
    channel: Channel;
    pushed: Flag;
    texted: Flag;
    followUpAt: Instant | null;
    response: RecipientResponse;
    cancelReason: CancelReason | null;
    respondedAt: Instant | null;
    arrivedAt: Instant | null;
    /** Accepted and not closed. A unique index allows one such row per volunteer. */
    engaged: Flag;
    /** The alarm's version that last changed this row. */
    version: number;
  };

  /** Messages still to be handed to the Notifier. */
  outbox: MessageColumns & {
    channel: Channel;
    /** Until when a cancellation may tell a nearer volunteer that they can still go; else 0. */
    mayGoUntil: Instant;
    dueAt: Instant;
  };
  /** Pushes that the phone has not acknowledged. */
  pushes: MessageColumns;
}

interface MessageColumns {
  id: number;
  volunteerId: string;
  alarmId: string;
  round: number;
  kind: NoticeKind;
  expiresAt: Instant;
}

/** The connection pool, or a transaction on it. */
export type Db = Kysely<Tables>;
