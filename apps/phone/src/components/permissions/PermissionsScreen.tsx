import { Screen } from '../ui';
import { PermissionChecklist } from './PermissionChecklist';

export function PermissionsScreen() {
  return (
    <Screen title="Permissions" hasBackButton>
      <PermissionChecklist />
    </Screen>
  );
}
