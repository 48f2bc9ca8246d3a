import type { IconBaseProps } from 'react-icons';
import { IoCall } from 'react-icons/io5';

export function HangUpIcon(props: IconBaseProps) {
  return <IoCall {...props} style={{ rotate: '135deg' }} />;
}
