import type { FeatureUi } from '../../app';
import { StatusPills } from './StatusPills';

export const statusUi: FeatureUi = { id: 'status', PhoneDetails: StatusPills };
