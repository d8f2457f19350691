import { configure } from '@testing-library/react-native';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { type ReactNode, useEffect, useState } from 'react';

import { settle } from '../../../test/world';

// Jest lays nothing out. FlashList's own jestSetup would do this, but in 2.0.2 it also removes the list.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(740),
    measureFirstChildLayout: box(740),
    measureItemLayout: box(100),
  };
});

configure({ asyncUtilTimeout: 20_000 });

/** Does something to the phone or the world, and waits until the app has reacted to it. */
export async function happen<Result>(work: () => Result): Promise<Awaited<Result>> {
  let result;
  await act(async () => {
    result = await work();
    await settle();
  });
  return result as Awaited<Result>;
}

/** renderRouter turns on fake timers. The app mounts once they are off again, so that all of its timers are real. */
function MountLater({ children }: { children: ReactNode }) {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => void Promise.resolve().then(() => setIsDue(true)), []);
  return isDue ? children : null;
}

export async function openApp(): Promise<void> {
  renderRouter('./src/app', { wrapper: MountLater });
  jest.useRealTimers();
  await act(async () => undefined);
  await act(settle);
}

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await happen(() => fireEvent.press(control));
}

export async function fill(fields: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(fields)) {
    const field = await screen.findByLabelText(label);
    await happen(() => fireEvent.changeText(field, text));
  }
}

export async function see(text: string | RegExp): Promise<void> {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
