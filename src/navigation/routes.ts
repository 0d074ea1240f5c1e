import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Role } from '../domain/account';
import type { Action } from '../domain/movement';
import type { NoteLocator } from '../domain/storedNote';

export type TabRoutes = {
  Scan: undefined;
  Accounts: undefined;
};

/** Each screen names its account, so that it never follows a change of the active one. */
type AccountParams = { accountId: string };
type NoteParams = AccountParams & { locator: NoteLocator };

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  AccountForm: AccountParams | undefined;
  PasteLink: AccountParams;
  NoteCard: NoteParams;
  Goods: NoteParams;
  MovementDetail: NoteParams & { movementId: string };
  /** `seenMovementIds` is absent for "Take these goods". */
  DeclarationForm: NoteParams & { action: Action; role: Role; seenMovementIds?: string[] };
  /** Without `groupId` it lists the codes that "Scan several" collected. */
  Batch: AccountParams & { groupId?: string };
  BatchRun: AccountParams;
  NoteList: AccountParams;
  Settings: undefined;
  About: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
