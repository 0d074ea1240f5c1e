import { createContext, type ReactNode } from 'react';
import { useRequiredContext } from '../../context/useRequiredContext';

export interface Choice<Value> {
  value: Value;
  title: string;
  caption?: string;
  leading?: ReactNode;
}

export interface ChoicesRequest<Value> {
  title: string;
  choices: Array<Choice<Value>>;
  /** Absent for a menu of commands. */
  selectedValue?: Value;
  onSelect(value: Value): void;
}

export interface ConfirmRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

export interface Overlays {
  /** Resolves to false when the user cancels, taps the backdrop or presses Android's Back. */
  askConfirmation(request: ConfirmRequest): Promise<boolean>;
  showChoices<Value extends string>(request: ChoicesRequest<Value>): void;
  showSheet(title: string, content: ReactNode): void;
  /** For event handlers. It does not make the caller render again. */
  isOverlayOpen(): boolean;
}

export const OverlaysContext = createContext<Overlays | undefined>(undefined);

export function useOverlays(): Overlays {
  return useRequiredContext(OverlaysContext, 'OverlayProvider');
}
