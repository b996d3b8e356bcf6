import { isEqual } from 'es-toolkit/predicate/isEqual';

export interface SettingState<Value> {
  /** What the device last reported. Null until the first read. */
  stored: Value | null;
  /** Null if nothing is unsaved. */
  edit: Value | null;
  isSaving: boolean;
}

export const UNREAD_SETTING: SettingState<never> = { stored: null, edit: null, isSaving: false };

/** Applies `changes`, and drops an edit that equals the stored value. */
export function updateSettingState<Value>(
  state: SettingState<Value>,
  changes: Partial<SettingState<Value>>,
): SettingState<Value> {
  const nextState = { ...state, ...changes };
  // During a save `stored` is about to change, so an edit back to it must be kept.
  const isEditRedundant = !nextState.isSaving && isEqual(nextState.edit, nextState.stored);
  return isEditRedundant ? { ...nextState, edit: null } : nextState;
}

export function getSettingValue<Value>({ edit, stored }: SettingState<Value>): Value | null {
  return edit ?? stored;
}
