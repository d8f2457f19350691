import { type Position, type Profile, type Report } from '@cpr-alert/core';
import { away, type ServerProcess, type TestVolunteer, type VolunteerPlan } from '@cpr-alert/testing';

import { signIn } from './forms';
import { type Phone } from './phone';
import { type Screen } from './screen';

/** Wednesday, 10:00 in Amsterdam. The server's clock stands still, so a slow machine misses no deadline. */
export const START = Date.parse('2026-03-11T09:00:00Z');
export const MY_NUMBER = '+31687654321';
export const SECONDS_BETWEEN_CODES = 30;

interface MyPlan extends Pick<VolunteerPlan, 'profile' | 'availability' | 'addresses'> {
  /** Without one, location is refused. */
  readonly position?: Position;
}

/** A real server, and the phone of the volunteer whose story is told. */
export class World {
  /** My account, from `signedIn` on. */
  me!: Profile;

  constructor(
    readonly server: ServerProcess,
    readonly phone: Phone
  ) {}

  openApp(): Promise<Screen> {
    return this.phone.open(this.server.url);
  }

  async signIn(app: Screen): Promise<void> {
    await this.pass(SECONDS_BETWEEN_CODES);
    await signIn(app, MY_NUMBER, () => this.server.lastCode(MY_NUMBER));
  }

  /** The Timeline of one who registered earlier, and has just signed in on this phone. */
  async signedIn({ position, ...plan }: MyPlan = {}): Promise<Screen> {
    const volunteer = await this.server.volunteer({ ...plan, phone: MY_NUMBER, device: null });
    this.me = await volunteer.call('GET', '/profile');
    await (position ? this.phone.allowLocation(position) : this.phone.refuseLocation());
    const app = await this.openApp();
    await this.signIn(app);
    await app.sees('No calls yet.');
    return app;
  }

  /** The same, available and this far from the scene, once the server has the phone's position. */
  async onDutyAt(metres: number, plan: MyPlan = {}): Promise<Screen> {
    const app = await this.signedIn({ ...plan, position: away(metres) });
    await app.sees(/^Reachable by your location/);
    return app;
  }

  async othersAt(...distancesM: number[]): Promise<TestVolunteer[]> {
    const others = [];
    for (const metres of distancesM) others.push(await this.server.volunteer({ fix: away(metres) }));
    return others;
  }

  /** Time passes for the server and the phone alike. */
  async pass(seconds: number): Promise<void> {
    await this.server.advance(seconds);
    await this.phone.skip(seconds);
  }

  /** My row in the control room's report. */
  async myRow(alarm: Report): Promise<Report['recipients'][number] | undefined> {
    return (await this.server.report(alarm)).recipients.find(({ volunteerId }) => volunteerId === this.me.id);
  }

  /** What the server has sent about alarms to a number, like "sms alarm", oldest first. */
  async sentTo(number: string = MY_NUMBER): Promise<string[]> {
    return (await this.server.messages())
      .filter(({ phone, kind }) => phone === number && kind !== 'code')
      .map(({ channel, kind }) => `${channel} ${kind}`);
  }
}
