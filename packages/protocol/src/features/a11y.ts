import { z } from 'zod';
import { defineEvent, defineRequest } from '../definitions';
import { keySchema, MAX_INPUT_TEXT_LENGTH, navigationActionSchema } from './control';

/** In code points. */
export const MAX_NODE_TEXT_LENGTH = 4000;

/** The relay stores its events, and node text must never be stored. */
const RULES = { feature: 'a11y', isLanOnly: true } as const;

const sessionSchema = z.object({ sessionId: z.uuid() });
const nodeTextSchema = z.string().max(2 * MAX_NODE_TEXT_LENGTH);
const countSchema = z.int().min(0);

const directionSchema = z.enum(['forward', 'backward']);
export type Direction = z.infer<typeof directionSchema>;

export const commandSchema = z.discriminatedUnion('type', [
  /** The meaning of a key depends on the focused node, which only the phone knows without delay. */
  z.object({
    type: z.literal('key'),
    key: keySchema,
    hasShift: z.boolean(),
    hasControl: z.boolean(),
  }),
  z.object({ type: z.literal('text'), text: z.string().min(1).max(MAX_INPUT_TEXT_LENGTH) }),
  z.object({ type: z.literal('heading'), direction: directionSchema }),
  z.object({ type: z.literal('scroll'), direction: directionSchema }),
  z.object({ type: z.literal('navigate'), action: navigationActionSchema }),
  z.object({ type: z.literal('repeat') }),
]);
export type Command = z.infer<typeof commandSchema>;

const roleSchema = z.enum([
  'text',
  'heading',
  'button',
  'checkbox',
  'switch',
  'radio',
  'dropdown',
  'slider',
  'progress',
  'image',
  'field',
  'password',
]);
export type NodeRole = z.infer<typeof roleSchema>;

const focusedNodeSchema = z.object({
  role: roleSchema.catch('text'),
  label: nodeTextSchema,
  /** The content of a `field`. Null for every other role, including `password`. */
  value: nodeTextSchema.nullable(),
  /** An offset in `value`, in UTF-16 code units. */
  caretIndex: countSchema.nullable(),
  passwordLength: countSchema.nullable(),
  /** The app's own words for the state. They replace `isChecked` and `percentage` in speech. */
  stateText: nodeTextSchema.nullable(),
  errorText: nodeTextSchema.nullable(),
  isChecked: z.boolean().nullable(),
  percentage: z.int().min(0).max(100).nullable(),
  isSelected: z.boolean(),
  isEnabled: z.boolean(),
});
export type FocusedNode = z.infer<typeof focusedNodeSchema>;

const noticeSchema = z.enum([
  'start_of_screen',
  'end_of_screen',
  'no_heading',
  'cannot_scroll',
  'no_action',
  'no_text_field',
  'input_dropped',
  'failed',
]);
export type Notice = z.infer<typeof noticeSchema>;

const refusalSchema = z.enum(['permission_needed', 'phone_locked', 'screen_protected']);
export type Refusal = z.infer<typeof refusalSchema>;

const reportSchema = z.discriminatedUnion('type', [
  /** `node` is null on a screen that exposes nothing. */
  z.object({
    type: z.literal('focus'),
    screenTitle: nodeTextSchema,
    isNewScreen: z.boolean(),
    node: focusedNodeSchema.nullable(),
  }),
  /** The focus stayed on a node whose text or state changed. */
  z.object({ type: z.literal('change'), node: focusedNodeSchema }),
  /** A toast, or a text that the app asks screen readers to speak. */
  z.object({ type: z.literal('announcement'), text: nodeTextSchema }),
  z.object({ type: z.literal('notice'), notice: noticeSchema }),
  /** Nothing is read until the next `focus` report. */
  z.object({ type: z.literal('refusal'), refusal: refusalSchema }),
  z.object({
    type: z.literal('end'),
    reason: z.enum(['stopped_on_phone', 'replaced', 'disconnected']),
  }),
]);
export type Report = z.infer<typeof reportSchema>;
export type EndReason = Extract<Report, { type: 'end' }>['reason'];

export const startReading = defineRequest({
  ...RULES,
  type: 'a11y.start',
  isIdempotent: false,
  params: sessionSchema,
  result: z.object({}),
});

export const readingStopped = defineEvent({ ...RULES, type: 'a11y.stop', payload: sessionSchema });

// Text travels only in events: the link keeps requests and their answers in order to repeat them.
export const commandSent = defineEvent({
  ...RULES,
  type: 'a11y.command',
  payload: sessionSchema.extend({ command: commandSchema }),
});

export const reportSent = defineEvent({
  ...RULES,
  type: 'a11y.report',
  payload: sessionSchema.extend({ report: reportSchema }),
});
