import { backups } from './backups';
import { commandLog } from './commandLog';
import { common } from './common';
import { configuration } from './configuration';
import { connect } from './connect';
import { csvImport } from './csvImport';
import { devices } from './devices';
import { drafts } from './drafts';
import { errors } from './errors';
import { events } from './events';
import { fields } from './fields';
import { formats } from './formats';
import { lessons } from './lessons';
import { profiles } from './profiles';
import { remote } from './remote';
import { restore } from './restore';
import { settings } from './settings';
import { slots } from './slots';
import { status } from './status';
import { timeZone } from './timeZone';
import { upload } from './upload';
import { wifi } from './wifi';
import { workspace } from './workspace';

export const en = {
  backups,
  commandLog,
  common,
  configuration,
  connect,
  csvImport,
  devices,
  drafts,
  errors,
  events,
  fields,
  formats,
  lessons,
  profiles,
  remote,
  restore,
  settings,
  slots,
  status,
  timeZone,
  upload,
  wifi,
  workspace,
};
