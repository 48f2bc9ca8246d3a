import { IoRefresh } from 'react-icons/io5';
import { getApiErrorText } from '../api';
import { Button, EmptyState, showToast } from '../components';

/** Pass it as a mutation's `onError`, or to `catch`. */
export function showErrorToast(error: unknown) {
  showToast(getApiErrorText(error), { tone: 'error' });
}

interface ErrorStateProps {
  /** What failed, such as "Could not load your photos". */
  title: string;
  error: unknown;
  isCompact?: boolean;
  onRetry(): unknown;
}

export function ErrorState({ title, error, isCompact, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      illustration="error"
      title={title}
      description={getApiErrorText(error)}
      isCompact={isCompact}
    >
      <Button icon={IoRefresh} size={isCompact ? 'small' : 'medium'} onClick={() => onRetry()}>
        Try again
      </Button>
    </EmptyState>
  );
}
