import { type ReactNode } from 'react';

import { AddressScreen } from '@/components/addresses/address-screen';

export default function SetupAddress(): ReactNode {
  return <AddressScreen inSetup />;
}
