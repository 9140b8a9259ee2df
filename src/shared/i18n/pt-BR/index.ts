import type { Translation } from '../translation';
import { agenda } from './agenda';
import { attendance } from './attendance';
import { auth } from './auth';
import { check } from './check';
import { common } from './common';
import { incidents } from './incidents';
import { items } from './items';
import { locate } from './locate';
import { maintenance } from './maintenance';
import { materialCheck } from './materialCheck';
import { movements } from './movements';
import { notices } from './notices';
import { reader } from './reader';
import { scan } from './scan';
import { scanner } from './scanner';
import { settings } from './settings';
import { sweep } from './sweep';
import { sync } from './sync';
import { timeClock } from './timeClock';

export const ptBR: Translation = {
  agenda,
  attendance,
  auth,
  check,
  common,
  incidents,
  items,
  locate,
  maintenance,
  materialCheck,
  movements,
  notices,
  reader,
  scan,
  scanner,
  settings,
  sweep,
  sync,
  timeClock,
};
