import { type ReactNode } from 'react';

import { offerKey } from '@/stores/calls/ledger';
import { useLedgerStore } from '@/stores/calls/store';

import { ActiveAlarmScreen } from './active-alarm';
import { EndedAlarmScreen } from './ended-alarm';
import { IncomingAlarmScreen } from './incoming-alarm';

export function AlarmScreen(): ReactNode {
  const alarm = useLedgerStore((state) => state.alarm);
  if (!alarm) return null;
  const key = offerKey(alarm.call);
  switch (alarm.kind) {
    case 'incoming':
      return <IncomingAlarmScreen key={key} call={alarm.call} />;
    case 'active':
      return <ActiveAlarmScreen key={key} alarm={alarm} />;
    case 'ended':
      return <EndedAlarmScreen key={key} alarm={alarm} />;
  }
}
