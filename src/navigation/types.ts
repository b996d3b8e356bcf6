import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** The screen that asked for a connection, and opens above the workspace once there is one. */
export type ConnectDestination =
  | { name: 'Draft'; params: { draftId: string; shouldUpload: true } }
  | { name: 'Restore'; params: { backupId: string } };

/** The open workspace, if any, and the slot that the user has chosen in it, if any. */
export interface CalendarScope {
  deviceId?: string;
  slot?: number;
}

/** Parameters hold identifiers only, and never a password. */
export type RootStackParamList = {
  DeviceList: undefined;
  DevicePicker: { destination: ConnectDestination };
  ManualConnect: { destination?: ConnectDestination };
  Connect: { destination?: ConnectDestination };
  Workspace: { deviceId: string };
  ProfileEditor: { deviceId: string; index: number };
  TimeZonePicker: { deviceId: string };
  CustomTimeZone: { deviceId: string; isRuleRequired?: boolean };
  CommandLog: { deviceId: string };
  Drafts: undefined;
  Draft: CalendarScope & { draftId: string; shouldUpload?: boolean };
  EventEditor: { draftId: string; deviceId?: string; eventId?: string };
  Lessons: CalendarScope & { draftId?: string };
  CsvImport: CalendarScope;
  Backups: { deviceId?: string };
  CreateBackup: { deviceId: string };
  Restore: { deviceId: string; backupId: string };
  Settings: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;
