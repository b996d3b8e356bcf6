import { UNREAD_SETTING, updateSettingState } from './settingState';

it.each([
  ['drops an edit back to the stored value', [{ edit: 5 }, { edit: 0 }], null],
  ['keeps an edit through a refresh', [{ edit: 5 }, { stored: 2 }], 5],
  ['drops an edit that the device now holds', [{ edit: 5 }, { stored: 5 }], null],
  [
    'keeps an edit back to the old value made during a save',
    [{ edit: 5 }, { isSaving: true }, { edit: 0 }, { stored: 5 }, { isSaving: false }],
    0,
  ],
])('%s', (_name, updates, expectedEdit) => {
  const state = updates.reduce(updateSettingState, { ...UNREAD_SETTING, stored: 0 });
  expect(state.edit).toBe(expectedEdit);
});
