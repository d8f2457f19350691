import {
  type AnswerAction,
  type AvailabilityInput,
  type Call,
  type DeviceInput,
  type LocationInput,
  type LocationReply,
  type Position,
  type PushMessage,
  type PushReply,
} from '@cpr-alert/core';
import { type AxiosResponse } from 'axios';

import { Caller } from './caller';

export interface Identity {
  readonly id: string;
  readonly phone: string;
  readonly token: string;
}

/** A signed-in volunteer, doing what their phone would. */
export class TestVolunteer extends Caller {
  readonly id: string;
  readonly phone: string;

  constructor(
    url: string,
    { id, phone, token }: Identity,
    private readonly serverNow: () => number
  ) {
    super(url, token);
    this.id = id;
    this.phone = phone;
  }

  /** The same session, talking to another node or to a restarted server. */
  at(url: string): TestVolunteer {
    return new TestVolunteer(url, { id: this.id, phone: this.phone, token: this.token ?? '' }, this.serverNow);
  }

  async setAvailability(changes: Partial<AvailabilityInput>): Promise<void> {
    await this.call('PUT', '/availability', { blocks: [], availableNow: true, pausedUntil: null, ...changes });
  }

  async setDevice(changes: Partial<DeviceInput> = {}): Promise<void> {
    const device = { platform: 'android', pushToken: this.phone, locationMode: 'precise', notificationsAllowed: true };
    await this.call('PUT', '/device', { ...device, ...changes });
  }

  moveTo({ lat, lng }: Position, changes: Partial<LocationInput> = {}): Promise<LocationReply> {
    const at = new Date(this.serverNow()).toISOString();
    return this.call('POST', '/device/location', { lat, lng, accuracyM: 10, at, ...changes });
  }

  async pushes(waitS: number = 0): Promise<PushMessage[]> {
    return (await this.call<PushReply>('GET', `/push?waitS=${waitS}`)).messages;
  }

  /** Takes the waiting pushes and confirms that they were shown. */
  async showPushes(): Promise<PushMessage[]> {
    const pushes = await this.pushes();
    await this.call('POST', '/push/ack', { ids: pushes.map(({ id }) => id) });
    return pushes;
  }

  timeline(): Promise<Call[]> {
    return this.call('GET', '/alarms');
  }

  open(alarm: { id: string }): Promise<Call> {
    return this.call('GET', `/alarms/${alarm.id}`);
  }

  answer(alarm: { id: string }, action: AnswerAction): Promise<Call> {
    return this.call('POST', `/alarms/${alarm.id}/respond`, { action });
  }

  tryAnswer(alarm: { id: string }, action: AnswerAction): Promise<AxiosResponse<Call>> {
    return this.request('POST', `/alarms/${alarm.id}/respond`, { action });
  }
}
