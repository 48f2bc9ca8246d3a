import type { PermissionStatus } from '@nearside/phone/src/platform/permissions';
import { useStore } from 'zustand';
import { SYSTEM_PERMISSIONS, type SystemPermission } from '../../stand-ins/phone/permissions';
import { Button, Row, Section, Select, type SectionProps } from './controls';

export const PERMISSION_LABELS: Record<SystemPermission, string> = {
  sms: 'SMS',
  phone: 'Phone',
  contacts: 'Contacts',
  notificationAccess: 'Notification access',
  photos: 'Photos',
  bluetooth: 'Nearby devices',
  accessibility: 'Accessibility',
  postNotifications: 'Notifications',
  background: 'Background use',
  camera: 'Camera',
};

const STATUS_LABELS: Record<PermissionStatus, string> = {
  granted: 'Granted',
  denied: 'Denied',
  blocked: 'Blocked',
  unavailable: 'Unavailable',
};

export function PermissionsSection({ phone: { permissions } }: SectionProps) {
  const statuses = useStore(permissions.store);
  const setAll = (status: PermissionStatus) =>
    SYSTEM_PERMISSIONS.forEach((id) => permissions.setStatus(id, status));

  return (
    <Section title="Permissions">
      <Row>
        <Button label="Grant all" onClick={() => setAll('granted')} />
        <Button label="Deny all" onClick={() => setAll('denied')} />
      </Row>
      {SYSTEM_PERMISSIONS.map((id) => (
        <Select
          key={id}
          label={PERMISSION_LABELS[id]}
          value={statuses[id]}
          options={STATUS_LABELS}
          onChange={(status) => permissions.setStatus(id, status)}
        />
      ))}
    </Section>
  );
}
