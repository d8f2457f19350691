import { writeFile } from 'node:fs/promises';

import { type Position, SECOND_MS } from '@cpr-alert/core';
import { type Browser, type BrowserContext } from 'playwright-core';

import { PATIENCE_MS, Screen } from './screen';

declare global {
  function soundsPlaying(): string[];
}

export interface PhoneSetup {
  /** The only origin that its pages may talk to. */
  readonly origin: string;
  readonly now: number;
  readonly timeZone: string;
  readonly locale: string;
}

/** Runs in the page. Its players are not in the document, so this is the only way to find them. */
function noteSounds(): void {
  const { play } = HTMLMediaElement.prototype;
  const players = new Set<HTMLMediaElement>();
  HTMLMediaElement.prototype.play = function () {
    players.add(this);
    return play.call(this);
  };
  window.soundsPlaying = () =>
    [...players].filter(({ paused, error, played }) => !paused && !error && played.length > 0).map(({ src }) => src);
}

/** A phone-sized browser with a clock, position and network of its own. It notes what no page may ever do. */
export class Phone {
  readonly foreignRequests: string[] = [];
  readonly pageErrors: string[] = [];

  private constructor(
    readonly context: BrowserContext,
    origin: string
  ) {
    const note = (address: string): void => {
      const url = new URL(address);
      if (url.protocol !== 'data:' && url.origin !== origin) this.foreignRequests.push(address);
    };
    context.on('request', (request) => note(request.url()));
    context.on('page', (page) => page.on('websocket', (socket) => note(socket.url())));
    context.on('weberror', (thrown) => this.pageErrors.push(thrown.error().stack || String(thrown.error())));
  }

  static async start(browser: Browser, { origin, now, timeZone, locale }: PhoneSetup): Promise<Phone> {
    const context = await browser.newContext({
      viewport: { width: 360, height: 740 },
      isMobile: true,
      hasTouch: true,
      timezoneId: timeZone,
      locale,
    });
    context.setDefaultTimeout(PATIENCE_MS);
    await context.clock.install({ time: now });
    await context.addInitScript(noteSounds);
    return new Phone(context, new URL(origin).origin);
  }

  async open(url: string): Promise<Screen> {
    const page = await this.context.newPage();
    await page.goto(url);
    return new Screen(page);
  }

  async allowLocation(position: Position, accuracyM?: number): Promise<void> {
    await this.moveTo(position, accuracyM);
    await this.context.grantPermissions(['geolocation']);
  }

  /** Whatever is not granted is refused. */
  async refuseLocation(): Promise<void> {
    await this.context.grantPermissions([]);
  }

  async moveTo({ lat, lng }: Position, accuracyM: number = 15): Promise<void> {
    await this.context.setGeolocation({ latitude: lat, longitude: lng, accuracy: accuracyM });
  }

  async setAirplaneMode(isOn: boolean): Promise<void> {
    await this.context.setOffline(isOn);
  }

  /** Jumps its clock. Each timer that falls due fires once. */
  async skip(seconds: number): Promise<void> {
    await this.context.clock.fastForward(seconds * SECOND_MS);
  }

  /** A picture of each tab, and what a screen reader would say of it. */
  async photograph(fileStem: string): Promise<void> {
    for (const [index, page] of this.context.pages().entries()) {
      await page.screenshot({ path: `${fileStem}-${index + 1}.png` });
      await writeFile(`${fileStem}-${index + 1}.txt`, await page.locator('body').ariaSnapshot());
    }
  }
}
