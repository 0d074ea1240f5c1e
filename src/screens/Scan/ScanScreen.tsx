import type { ReactElement } from 'react';
import { useActiveAccount } from '../../hooks/useAccounts';
import { FirstRunView } from './FirstRunView';
import { ScanView } from './ScanView';

export function ScanScreen(): ReactElement {
  const account = useActiveAccount();
  return account ? <ScanView account={account} /> : <FirstRunView />;
}
