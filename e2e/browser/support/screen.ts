import { type Locator, type Page } from 'playwright-core';
import { expect } from 'vitest';

/** Only ends a wait that hangs. */
export const PATIENCE_MS = 60_000;

type Words = string | RegExp;

/** One browser tab, used as a person would: by what it says. */
export class Screen {
  constructor(readonly page: Page) {}

  /** The app keeps its other tabs in the document, hidden from screen readers and covered by the one in front. */
  text(words: Words): Locator {
    const inFront = this.page.locator(':not([aria-hidden=true] *):visible');
    return this.page.getByText(words, { exact: true }).and(inFront);
  }

  button(name: Words): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  async sees(...expected: (Words | Locator)[]): Promise<void> {
    for (const thing of expected) await this.#count(thing, 'show').toBeGreaterThan(0);
  }

  /** True of a blank page too, so first wait for what the screen does show. */
  async doesNotSee(thing: Words | Locator): Promise<void> {
    await this.#count(thing, 'not show').toBe(0);
  }

  /** Exactly these sounds are playing, by the names of their files. */
  async hears(...names: string[]): Promise<void> {
    await expect
      .poll(() => this.page.evaluate(() => soundsPlaying()), { timeout: PATIENCE_MS })
      .toEqual(names.map((name) => expect.stringContaining(`/${name}.`)));
  }

  async press(name: Words, role: 'button' | 'tab' | 'checkbox' | 'switch' = 'button'): Promise<void> {
    await this.page.getByRole(role, { name, exact: true }).click();
  }

  async fill(fields: Record<string, string>): Promise<void> {
    for (const [name, text] of Object.entries(fields)) {
      await this.page.getByRole('textbox', { name, exact: true }).fill(text);
    }
  }

  #count(thing: Words | Locator, verb: string) {
    const locator = typeof thing === 'string' || thing instanceof RegExp ? this.text(thing) : thing;
    return expect.poll(() => locator.count(), { timeout: PATIENCE_MS, message: `The screen should ${verb} ${thing}` });
  }
}
