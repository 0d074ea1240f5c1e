import { accounts } from './accounts';
import { common } from './common';
import { declaration } from './declaration';
import { failures } from './failures';
import { note } from './note';
import { scan } from './scan';
import { settings } from './settings';
import { terms } from './terms';

export const el = {
  ...common,
  ...terms,
  ...failures,
  ...accounts,
  ...scan,
  ...note,
  ...declaration,
  ...settings,
};
