import type { IconName } from '@/components/ui/Icon';
import type { Permission } from '@/types/api';

/** In the order in which screens list them. Each has the icon of the tab that it adds. */
export const PERMISSIONS: { permission: Permission; icon: IconName }[] = [
  { permission: 'validate', icon: 'scan-outline' },
  { permission: 'issue', icon: 'ticket-outline' },
  { permission: 'purchases', icon: 'card-outline' },
  { permission: 'campaigns', icon: 'megaphone-outline' },
];

export function listGrantedPermissions(permissions: Permission[]): typeof PERMISSIONS {
  return PERMISSIONS.filter(({ permission }) => permissions.includes(permission));
}
