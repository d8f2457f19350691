import path from 'node:path';

import { REPOSITORY_ROOT, ServerProcess } from '@cpr-alert/testing';
import { type Browser } from 'playwright-core';
import { expect, test as base, type TestContext } from 'vitest';

import { launchChromium } from './chromium';
import { Demo } from './demo';
import { Phone, type PhoneSetup } from './phone';
import { START, World } from './world';

const FAILURES = path.join(REPOSITORY_ROOT, 'test-results/browser');

/** Whatever a test is about, it also fails on a page error or a request to another origin. */
async function lendPhone(
  browser: Browser,
  setup: PhoneSetup,
  { task, onTestFinished }: Pick<TestContext, 'task' | 'onTestFinished'>,
  use: (phone: Phone) => Promise<void>
): Promise<void> {
  const phone = await Phone.start(browser, setup);
  const { foreignRequests, pageErrors } = phone;
  // Nothing may throw in a fixture's clean-up: Vitest would skip the others, and leave the server running.
  onTestFinished(() => expect({ foreignRequests, pageErrors }).toEqual({ foreignRequests: [], pageErrors: [] }));
  await use(phone);

  if (task.result?.state === 'fail' || foreignRequests.length + pageErrors.length > 0) {
    await phone.photograph(path.join(FAILURES, task.name.replaceAll(/\W+/g, '-').slice(0, 80))).catch(console.error);
  }
  await phone.context.close();
}

const withBrowser = base.extend('browser', { scope: 'file' }, async ({}, { onCleanup }) => {
  const browser = await launchChromium();
  onCleanup(() => browser.close());
  return browser;
});

export const test = withBrowser.extend<{ server: ServerProcess; phone: Phone; world: World }>({
  async server({}, use) {
    const server = await ServerProcess.startWithTown();
    await server.setClock(START);
    await use(server);
    await server.stop();
  },
  async phone({ browser, server, task, onTestFinished }, use) {
    const setup = { origin: server.url, now: START, timeZone: 'Europe/Amsterdam', locale: 'en-GB' };
    await lendPhone(browser, setup, { task, onTestFinished }, use);
  },
  async world({ server, phone }, use) {
    await use(new World(server, phone));
  },
});

/** The demo, tried by someone in Chicago. */
export const demoTest = withBrowser.extend<{ demo: Demo; phone: Phone }>({
  async demo({}, use) {
    const demo = new Demo();
    await use(demo);
    await demo.stop();
  },
  async phone({ browser, demo, task, onTestFinished }, use) {
    const [origin = ''] = await demo.read(/Listening on (\S+)\n/);
    const setup = { origin, now: Date.now(), timeZone: 'America/Chicago', locale: 'en-US' };
    await lendPhone(browser, setup, { task, onTestFinished }, use);
  },
});
