import { randomUUID } from 'node:crypto';

import {
  type AddressInput,
  type AlarmInput,
  type AvailabilityInput,
  type Channel,
  DAY_MS,
  type DeviceInput,
  type END_REASONS,
  type NoticeKind,
  type Position,
  type Profile,
  type ProfileInput,
  type Report,
  type SignIn,
} from '@cpr-alert/core';

import { Caller } from './caller';
import { SCENE, SCENE_ADDRESS } from './town';
import { TestVolunteer } from './volunteer';

export interface SentMessage {
  readonly seq: number;
  readonly channel: Channel;
  readonly phone: string;
  readonly kind: NoticeKind | 'code';
  readonly alarmId?: string;
  readonly text: string;
}

/** Left out, a volunteer is registered and available, with a device, no fix and no address. */
export interface VolunteerPlan {
  readonly phone?: string;
  readonly profile?: Partial<ProfileInput>;
  readonly availability?: Partial<AvailabilityInput>;
  readonly device?: Partial<DeviceInput> | null;
  readonly fix?: Position;
  readonly addresses?: readonly AddressInput[];
}

let phonesGiven = 0;

export function newPhone(): string {
  return `+3161${String(++phonesGiven).padStart(7, '0')}`;
}

/** Plays the world around a server whose test routes are open: its clock, phone network, volunteers and control room. */
export class Stage {
  readonly anonymous: Caller;
  readonly controlRoom: Caller;
  readonly #messages: SentMessage[] = [];
  #stoppedAt: number | null = null;

  constructor(
    readonly url: string,
    readonly dispatchKey: string
  ) {
    this.anonymous = new Caller(url);
    this.controlRoom = new Caller(url, dispatchKey);
  }

  /** The server's time, as long as only this stage moves its clock. */
  now(): number {
    return this.#stoppedAt ?? Date.now();
  }

  setClock(now: string | number): Promise<void> {
    return this.#jump({ now: new Date(now).toISOString() });
  }

  advance(seconds: number): Promise<void> {
    return this.#jump({ advanceS: seconds });
  }

  /** Everything handed to the Notifier so far, once all that is due has been. */
  async messages(): Promise<SentMessage[]> {
    const later = await this.anonymous.call<SentMessage[]>('GET', `/test/messages?after=${this.#messages.length}`);
    for (const message of later) this.#messages[message.seq - 1] = message;
    return [...this.#messages];
  }

  async lastCode(phone: string): Promise<string> {
    const codes = (await this.messages()).filter((message) => message.kind === 'code' && message.phone === phone);
    const code = codes.at(-1)?.text.match(/\d{6}/)?.[0];
    if (!code) throw new Error(`No sign-in code was sent to ${phone}`);
    return code;
  }

  async signIn(phone: string = newPhone()): Promise<TestVolunteer> {
    await this.anonymous.call('POST', '/auth/code', { phone });
    const { token } = await this.anonymous.call<SignIn>('POST', '/auth/verify', {
      phone,
      code: await this.lastCode(phone),
    });
    const { id } = await new Caller(this.url, token).call<Profile>('GET', '/profile');
    return new TestVolunteer(this.url, { id, phone, token }, () => this.now());
  }

  /** A valid, made-up registration. */
  profile(changes: Partial<ProfileInput> = {}): ProfileInput {
    const cprCertDate = new Date(this.now() - 30 * DAY_MS).toISOString().slice(0, 10);
    return {
      firstName: 'Test',
      lastName: 'Volunteer',
      birthDate: '1990-05-17',
      cprCertDate,
      consent: true,
      ...changes,
    };
  }

  async volunteer({
    phone,
    profile,
    availability = {},
    device = {},
    fix,
    addresses = [],
  }: VolunteerPlan = {}): Promise<TestVolunteer> {
    const volunteer = await this.signIn(phone);
    await volunteer.call('PUT', '/profile', this.profile(profile));
    await volunteer.setAvailability(availability);
    if (device) await volunteer.setDevice(device);
    for (const address of addresses) await volunteer.call('POST', '/addresses', address);
    if (fix) await volunteer.moveTo(fix);
    return volunteer;
  }

  /** A new incident at the scene. */
  incident(changes: Partial<AlarmInput> = {}): Partial<AlarmInput> {
    return {
      incidentId: randomUUID(),
      victimLat: SCENE.lat,
      victimLng: SCENE.lng,
      victimAddressText: SCENE_ADDRESS,
      ...changes,
    };
  }

  raise(changes: Partial<AlarmInput> = {}): Promise<Report> {
    return this.controlRoom.call('POST', '/dispatch/alarms', this.incident(changes));
  }

  report(alarm: { id: string }): Promise<Report> {
    return this.controlRoom.call('GET', `/dispatch/alarms/${alarm.id}`);
  }

  end(alarm: { id: string }, reason: (typeof END_REASONS)[number] = 'ambulance_on_scene'): Promise<Report> {
    return this.controlRoom.call('POST', `/dispatch/alarms/${alarm.id}/end`, { reason });
  }

  async #jump(body: object): Promise<void> {
    this.#stoppedAt = Date.parse((await this.anonymous.call<{ now: string }>('POST', '/test/clock', body)).now);
  }
}
