import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAppTheme } from '../hooks/useAppTheme';
import { BackupsScreen } from '../screens/BackupsScreen';
import { CommandLogScreen } from '../screens/CommandLogScreen';
import { ConnectScreen } from '../screens/ConnectScreen';
import { CreateBackupScreen } from '../screens/CreateBackupScreen';
import { CsvImportScreen } from '../screens/CsvImportScreen';
import { CustomTimeZoneScreen } from '../screens/CustomTimeZoneScreen';
import { DeviceListScreen } from '../screens/DeviceListScreen';
import { DevicePickerScreen } from '../screens/DevicePickerScreen';
import { DraftScreen } from '../screens/DraftScreen';
import { DraftsScreen } from '../screens/DraftsScreen';
import { EventEditorScreen } from '../screens/EventEditorScreen';
import { LessonsScreen } from '../screens/LessonsScreen';
import { ManualConnectScreen } from '../screens/ManualConnectScreen';
import { ProfileEditorScreen } from '../screens/ProfileEditorScreen';
import { RestoreScreen } from '../screens/RestoreScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TimeZonePickerScreen } from '../screens/TimeZonePickerScreen';
import type { RootStackParamList } from './types';
import { WorkspaceNavigator } from './WorkspaceNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** No route is presented as a modal: iOS would show it above Paper's dialogs and sheets. */
export function RootNavigator() {
  const { colors, dark } = useAppTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="DeviceList" component={DeviceListScreen} />
        <Stack.Screen name="DevicePicker" component={DevicePickerScreen} />
        <Stack.Screen name="ManualConnect" component={ManualConnectScreen} />
        <Stack.Screen name="Connect" component={ConnectScreen} />
        <Stack.Screen name="Workspace" component={WorkspaceNavigator} />
        <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
        <Stack.Screen name="TimeZonePicker" component={TimeZonePickerScreen} />
        <Stack.Screen name="CustomTimeZone" component={CustomTimeZoneScreen} />
        <Stack.Screen name="CommandLog" component={CommandLogScreen} />
        <Stack.Screen name="Drafts" component={DraftsScreen} />
        <Stack.Screen name="Draft" component={DraftScreen} />
        <Stack.Screen name="EventEditor" component={EventEditorScreen} />
        <Stack.Screen name="Lessons" component={LessonsScreen} />
        <Stack.Screen name="CsvImport" component={CsvImportScreen} />
        <Stack.Screen name="Backups" component={BackupsScreen} />
        <Stack.Screen name="CreateBackup" component={CreateBackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
