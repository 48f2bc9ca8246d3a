import { z } from 'zod';
import { defineEvent } from '../definitions';

const LOW_BATTERY_PERCENT = 15;

const batterySchema = z.object({
  percent: z.int().min(0).max(100),
  /** True on external power, also when the battery is full or held at a charge limit. */
  isCharging: z.boolean(),
});
export type Battery = z.infer<typeof batterySchema>;

const deviceStatusSchema = z.object({
  /** Null on a device without a battery. */
  battery: batterySchema.nullable(),
  networkType: z.enum(['wifi', 'cellular', 'ethernet', 'other', 'none']),
  isDoNotDisturbOn: z.boolean(),
});
export type DeviceStatus = z.infer<typeof deviceStatusSchema>;

export function isBatteryLow({ percent, isCharging }: Battery): boolean {
  return percent <= LOW_BATTERY_PERCENT && !isCharging;
}

export const statusChanged = defineEvent({
  type: 'status.changed',
  feature: null,
  payload: deviceStatusSchema,
});
