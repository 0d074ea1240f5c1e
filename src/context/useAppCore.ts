import { createContext } from 'react';
import type { AppCore } from '../services/AppCore';
import { useRequiredContext } from './useRequiredContext';

export const AppCoreContext = createContext<AppCore | undefined>(undefined);

export function useAppCore(): AppCore {
  return useRequiredContext(AppCoreContext, 'AppCoreContext');
}
