import { type ReactNode } from 'react';

import { AvailabilityScreen } from '@/components/availability/availability-screen';

export default function SetupAvailability(): ReactNode {
  return <AvailabilityScreen inSetup />;
}
