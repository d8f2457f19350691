import { type ReactNode } from 'react';

import { PermissionsScreen } from '@/components/permissions/permissions-screen';

export default function SetupPermissions(): ReactNode {
  return <PermissionsScreen inSetup />;
}
