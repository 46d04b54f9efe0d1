import type { ReactNode } from 'react';
import { Modal as WebModal } from 'react-native';
import type { ModalProps } from './modal';

export function Modal({ isCovered, ...props }: ModalProps): ReactNode {
  return <WebModal aria-hidden={isCovered} {...props} />;
}
