import { createContext } from 'react';

export interface Confirmation {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

export const ConfirmationContext = createContext<RequestConfirmation | null>(null);
