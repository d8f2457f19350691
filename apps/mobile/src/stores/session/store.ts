import { z } from 'zod';
import { create } from 'zustand';

import { deleteAccount, postCode, postCodeRequest, postSignOut } from '@/api/auth';
import { localError } from '@/api/common/api-error';
import { setCredentials, tokenRefused } from '@/api/common/client';
import { coalesced } from '@/lib/async';
import { attempt } from '@/lib/log';
import { accountStorage } from '@/lib/storage';
import { isInForeground } from '@/services/app-state';
import { tokenVault } from '@/services/token-vault';
import { accountWiped } from '@/stores/common/account-store';
import { useProfileStore } from '@/stores/profile/store';

const stageSchema = z.enum(['registering', 'setting_up', 'signed_in']);
const endReasonSchema = z.enum(['signed_in_elsewhere', 'unauthorized']);
type Stage = z.infer<typeof stageSchema>;

export type SessionStatus = 'restoring' | 'signed_out' | Stage;
export type SessionEndReason = z.infer<typeof endReasonSchema>;

interface SessionState {
  status: SessionStatus;
  /** Set if the server ended the last sign-in. */
  endedBecause: SessionEndReason | null;
  requestCode: (phone: string) => Promise<void>;
  verifyCode: (phone: string, code: string) => Promise<void>;
  finishSetup: () => void;
  /** Signs this phone out even if the server cannot be told. */
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

const savedStage = accountStorage.slot('stage', stageSchema);
const savedEndReason = accountStorage.slot('ended-because', endReasonSchema);

/** False until the keychain has said whether there is a token. */
let isRestored = false;

export const useSessionStore = create<SessionState>(() => ({
  status: 'restoring',
  endedBecause: savedEndReason.read(),
  requestCode: postCodeRequest,
  async verifyCode(phone, code) {
    const { token, registered } = await postCode(phone, code);
    await tokenVault.save(token).catch(() => Promise.reject(localError('keychain_locked')));
    wipe(null);
    admit(token, registered ? 'signed_in' : 'registering');
  },
  finishSetup: () => enter('signed_in'),
  async signOut() {
    await postSignOut().catch(() => undefined);
    await endSession(null);
  },
  async deleteAccount() {
    await deleteAccount();
    await endSession(null);
  },
}));

function enter(stage: Stage): void {
  savedStage.write(stage);
  useSessionStore.setState({ status: stage });
}

function admit(token: string, stage: Stage): void {
  isRestored = true;
  setCredentials({ readToken: async () => token });
  enter(stage);
}

/** The one way out, for sign-out, deletion and a refused token. It does not wait, so nothing can hold it up. */
function wipe(endedBecause: SessionEndReason | null): void {
  isRestored = true;
  setCredentials(null);
  accountStorage.clear();
  savedEndReason.write(endedBecause);
  useSessionStore.setState({ status: 'signed_out', endedBecause });
  accountWiped.emit();
}

async function endSession(endedBecause: SessionEndReason | null): Promise<void> {
  wipe(endedBecause);
  await tokenVault.clear();
}

/** Cheap to call at every wake-up: it does something only until the keychain has been read. */
export const recallSignIn = coalesced(async () => {
  if (isRestored) return;
  const token = await attempt('read the session token', () => tokenVault.read());
  if (isRestored) return;

  const stage = savedStage.read();
  if (token) admit(token, stage ?? 'signed_in');
  else if (token === null && isInForeground()) await endSession(savedEndReason.read());
  else {
    // Storage that cannot be read yet is no sign-out: the cache stays, and the next wake-up tries again.
    setCredentials({ readToken: () => Promise.reject(localError('keychain_locked')) });
    useSessionStore.setState({ status: stage ?? 'signed_out' });
  }
});

export function isRegistered(): boolean {
  const { status } = useSessionStore.getState();
  return status === 'setting_up' || status === 'signed_in';
}

tokenRefused.listen((code) => void endSession(endReasonSchema.catch('unauthorized').parse(code)));

useProfileStore.subscribe(({ data: profile }) => {
  if (profile?.status === 'pending' && isRegistered()) enter('registering');
  if (profile && profile.status !== 'pending' && useSessionStore.getState().status === 'registering')
    enter('setting_up');
});
