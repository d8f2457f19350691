import { MINUTE_MS } from '@cpr-alert/core';

import { getPassportToken } from '@/api/account';
import { onForeground } from '@/services/app-state';
import { createAccountStore } from '@/stores/common/account-store';
import { useNetworkStore } from '@/stores/network/store';

const RENEWAL_MS = MINUTE_MS;

interface PassportState {
  /** Null without a token that the check page would accept. */
  qrUrl: string | null;
  /** Renews the token until the returned function is called. */
  keepFresh: () => () => void;
}

export const usePassportStore = createAccountStore<PassportState>((set) => ({
  qrUrl: null,
  keepFresh() {
    let isShown = true;
    const renew = async (): Promise<void> => {
      const token = await getPassportToken().catch(() => null);
      if (isShown) set({ qrUrl: token?.url ?? null });
    };
    const startOver = (): void => {
      set({ qrUrl: null });
      void renew();
    };

    void renew();
    const timer = setInterval(renew, RENEWAL_MS);
    const subscriptions = [onForeground(startOver), useNetworkStore.subscribe(startOver)];
    return () => {
      isShown = false;
      clearInterval(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      set({ qrUrl: null });
    };
  },
}));
