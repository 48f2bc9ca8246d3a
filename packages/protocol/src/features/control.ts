import { z } from 'zod';

export const MAX_POINTER_COUNT = 10;
/** In UTF-16 code units. */
export const MAX_INPUT_TEXT_LENGTH = 20_000;

export interface Size {
  width: number;
  height: number;
}

const fractionSchema = z.number().min(0).max(1);

/** On the wire, a position is a fraction of the display's width and height. */
export const pointSchema = z.object({ x: fractionSchema, y: fractionSchema });
export type Point = z.infer<typeof pointSchema>;

export const rectSchema = pointSchema.extend({ width: fractionSchema, height: fractionSchema });
export type Rect = z.infer<typeof rectSchema>;

export const FULL_DISPLAY: Rect = { x: 0, y: 0, width: 1, height: 1 };

export const packageNameSchema = z
  .string()
  .max(255)
  .regex(/^[A-Za-z]\w*(\.\w+)*$/);

export const navigationActionSchema = z.enum(['back', 'home', 'recents', 'notifications']);
export type NavigationAction = z.infer<typeof navigationActionSchema>;

/** Values of `KeyboardEvent.key`. The letters are for shortcuts; typed characters travel as text. */
export const keySchema = z.enum([
  'Enter',
  'Backspace',
  'Delete',
  'Tab',
  'ArrowLeft',
  'ArrowRight',
  'ArrowUp',
  'ArrowDown',
  'Home',
  'End',
  'a',
  'c',
  'x',
  'z',
]);
export type Key = z.infer<typeof keySchema>;

const keyPressSchema = z.object({ key: keySchema, hasShift: z.boolean(), hasControl: z.boolean() });
export type KeyPress = z.infer<typeof keyPressSchema>;

const scrollDistanceSchema = z.number().min(-1).max(1);

export const inputSchema = z.discriminatedUnion('type', [
  pointSchema.extend({
    type: z.literal('pointer'),
    action: z.enum(['down', 'move', 'up']),
    pointerId: z
      .int()
      .min(0)
      .max(MAX_POINTER_COUNT - 1),
  }),
  /** Lifts every pointer. */
  z.object({ type: z.literal('release') }),
  /** A positive delta reveals content to the right or below. */
  pointSchema.extend({
    type: z.literal('scroll'),
    deltaX: scrollDistanceSchema,
    deltaY: scrollDistanceSchema,
  }),
  /** A scale above 1 zooms in. */
  pointSchema.extend({ type: z.literal('pinch'), scale: z.number().min(0.1).max(10) }),
  z.object({ type: z.literal('navigate'), action: navigationActionSchema }),
  z.object({ type: z.literal('text'), text: z.string().min(1).max(MAX_INPUT_TEXT_LENGTH) }),
  keyPressSchema.extend({ type: z.literal('key') }),
]);
export type Input = z.infer<typeof inputSchema>;
export type InputOf<Type extends Input['type']> = Extract<Input, { type: Type }>;

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
