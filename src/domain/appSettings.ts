import * as v from 'valibot';

export const appSettingsSchema = v.object({ ssidPrefixes: v.array(v.string()) });
export type AppSettings = v.InferOutput<typeof appSettingsSchema>;

export const DEFAULT_APP_SETTINGS: AppSettings = { ssidPrefixes: ['CTRL-', 'GPS-'] };
