import { router, useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBrowserHold } from '@/hooks/use-browser-hold';

import { ConfirmSheet } from './confirm-sheet';

interface LeaveGuard {
  /** Render this in the screen. */
  question: ReactNode;
  /** Runs a navigation that needs no question, such as the one after a save. */
  leave: (navigate: () => void) => void;
}

/** Asks before unsaved changes are lost. An alarm takes the screen without asking. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayLeave = useRef(false);
  const [held, setHeld] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) =>
    mayLeave.current ? navigation.dispatch(data.action) : setHeld(data.action)
  );

  useBrowserHold(hasChanges, () => router.canGoBack() && router.back());

  return {
    leave: (navigate) => {
      mayLeave.current = true;
      navigate();
    },
    question: held ? (
      <ConfirmSheet
        title={t('discard.title')}
        detail={t('discard.detail')}
        confirmLabel={t('discard.confirm')}
        keepLabel={t('discard.keep')}
        onConfirm={() => navigation.dispatch(held)}
        onClose={() => setHeld(undefined)}
      />
    ) : null,
  };
}
