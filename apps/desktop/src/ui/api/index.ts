export { useMutation, useQuery } from '@tanstack/react-query';
export { useSubscription } from '@trpc/tanstack-react-query';
export type { PhoneSummary } from '../../main/phones';
export type { Settings } from '../../main/settings';
export { getApiErrorCode } from '../../shared/api-error';
export * from './client';
export * from './errors';
export * from './urls';
