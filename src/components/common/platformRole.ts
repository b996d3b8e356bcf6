import { Platform, type Role } from 'react-native';

const ROLES_WITHOUT_IOS_TRAIT: Role[] = ['tab', 'menuitem', 'combobox'];

/** VoiceOver does not announce a role without a trait as a control. */
export function getPlatformRole(role: Role): Role {
  return Platform.OS === 'ios' && ROLES_WITHOUT_IOS_TRAIT.includes(role) ? 'button' : role;
}
