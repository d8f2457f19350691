import { type Href, Stack, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { goBack } from '@/components/common/screen';
import { LoadingView } from '@/components/common/state-views';
import { useLedgerStore } from '@/stores/calls/store';
import { useSessionStore } from '@/stores/session/store';

/** The routes that exist in each phase of the app; the first is where the phase begins. */
const ROUTES = {
  alarm: ['alarm'],
  signed_out: ['sign-in'],
  registering: ['setup/registration'],
  setting_up: ['setup/addresses', 'setup/address', 'setup/availability', 'setup/permissions'],
  signed_in: [
    'home',
    'call/[id]',
    'more/profile',
    'more/addresses',
    'more/address',
    'more/availability',
    'more/permissions',
    'more/faq',
  ],
} as const;

function usePhase(): keyof typeof ROUTES | 'restoring' {
  const status = useSessionStore((state) => state.status);
  return useLedgerStore((state) => state.alarm !== null) ? 'alarm' : status;
}

/**
 * Navigation follows from state, so an alarm opens from a cold start as it does from a push. An alarm shows over the
 * lock screen, and for that time the other routes are gone: no back gesture or link can reach them.
 */
export function RootStack(): ReactNode {
  const phase = usePhase();
  if (phase === 'restoring') return <LoadingView />;
  return (
    <Stack screenOptions={{ headerShown: false, animation: phase === 'alarm' ? 'none' : 'default' }}>
      {Object.entries(ROUTES).map(([owner, names]) => (
        <Stack.Protected key={owner} guard={owner === phase}>
          {names.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
      ))}
    </Stack>
  );
}

/** A link to no screen leaves the app where it was. A plain redirect would stack a second copy of it on top. */
function useLeaveFor(href: Href | null): null {
  useFocusEffect(useCallback(() => void (href && goBack(href)), [href]));
  return null;
}

export function StartRedirect(): ReactNode {
  const phase = usePhase();
  return useLeaveFor(phase === 'restoring' ? null : `/${ROUTES[phase][0]}`);
}

/** The router shows this outside the root layout, where the session is not restored. */
export function UnknownRoute(): ReactNode {
  return useLeaveFor('/');
}
