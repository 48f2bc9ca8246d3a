import { useEffect, useState } from 'react';
import { IoCheckmark, IoCopyOutline } from 'react-icons/io5';
import { Button, IconButton, type ButtonProps } from './Button';
import { showToast } from './Toast';

const CONFIRMATION_DURATION_MS = 2000;

interface CopyButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'className'> {
  text: string;
  label: string;
  isIconOnly?: boolean;
}

export function CopyButton({ text, label, isIconOnly = false, ...buttonProps }: CopyButtonProps) {
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  function copyText() {
    navigator.clipboard.writeText(text).then(
      () => setIsCopied(true),
      () => showToast('Could not copy. Allow clipboard access and try again', { tone: 'error' }),
    );
  }

  const props = { ...buttonProps, icon: isCopied ? IoCheckmark : IoCopyOutline, onClick: copyText };
  const currentLabel = isCopied ? 'Copied' : label;
  return isIconOnly ? (
    <IconButton {...props} label={currentLabel} />
  ) : (
    <Button {...props}>{currentLabel}</Button>
  );
}
