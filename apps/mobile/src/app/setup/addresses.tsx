import { type ReactNode } from 'react';

import { AddressesScreen } from '@/components/addresses/addresses-screen';

export default function SetupAddresses(): ReactNode {
  return <AddressesScreen inSetup />;
}
