import { getErrorCode, type ErrorCode } from '@nearside/protocol';
import { initTRPC, type TRPCError } from '@trpc/server';
import { z } from 'zod';

export function getProcedureErrorCode(error: TRPCError): ErrorCode {
  return error.code === 'BAD_REQUEST' ? 'invalid_request' : getErrorCode(error.cause);
}

const trpc = initTRPC.create({
  isDev: false,
  errorFormatter: ({ shape, error }) => ({
    ...shape,
    data: { ...shape.data, errorCode: getProcedureErrorCode(error) },
  }),
});

export const { router, procedure } = trpc;

/** A procedure about one phone. A further `.input(z.object(...))` adds fields to `pairingId`. */
export const phoneProcedure = procedure.input(z.object({ pairingId: z.uuid() }));
