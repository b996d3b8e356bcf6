import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { noop } from 'es-toolkit/function/noop';
import { type ComponentType, useEffect } from 'react';
import { NoTabsView } from '../components/workspace/NoTabsView';
import { WorkspaceHeader } from '../components/workspace/WorkspaceHeader';
import { WorkspaceTabBar } from '../components/workspace/WorkspaceTabBar';
import type { Device } from '../domain/device';
import { getAvailableTabs, getInitialTab, type WorkspaceTab } from '../domain/tabs';
import { useDevice } from '../hooks/useDevice';
import { useRuntime } from '../hooks/useRuntime';
import { CalendarScreen } from '../screens/CalendarScreen';
import { ConfigurationScreen } from '../screens/ConfigurationScreen';
import { ProfilesScreen } from '../screens/ProfilesScreen';
import { RemoteControlScreen } from '../screens/RemoteControlScreen';
import { WifiSetupScreen } from '../screens/WifiSetupScreen';
import { disconnectDevice } from '../stores/actions/connection/disconnectDevice';
import type { RootScreenProps } from './types';

const Tabs = createBottomTabNavigator<Record<WorkspaceTab, undefined>>();

const TAB_SCREENS: Record<WorkspaceTab, ComponentType<{ device: Device }>> = {
  wifi: WifiSetupScreen,
  profiles: ProfilesScreen,
  calendar: CalendarScreen,
  remote: RemoteControlScreen,
  config: ConfigurationScreen,
};

export function WorkspaceNavigator({ route }: RootScreenProps<'Workspace'>) {
  const runtime = useRuntime();
  const device = useDevice(route.params.deviceId);

  // The connection ends with the workspace, however the user leaves it.
  useEffect(() => () => disconnectDevice(runtime), [runtime]);

  if (!device) return null;
  const tabs = getAvailableTabs(device.capabilities);

  const rememberTab = (lastTab: WorkspaceTab) => {
    if (lastTab === device.lastTab) return;
    // The user did not ask to save anything, so a failed write is not worth a message.
    runtime.stores.devices.getState().updateDevice(device.id, { lastTab }).catch(noop);
  };

  return (
    <>
      <WorkspaceHeader device={device} />
      {tabs.length === 0 ? (
        <NoTabsView />
      ) : (
        <Tabs.Navigator
          initialRouteName={getInitialTab(device.capabilities, device.lastTab)}
          backBehavior="none"
          screenOptions={{ headerShown: false }}
          screenListeners={({ route: tabRoute }) => ({ focus: () => rememberTab(tabRoute.name) })}
          tabBar={({ state, navigation }) => (
            <WorkspaceTabBar
              tabs={tabs}
              activeTab={tabs[state.index]}
              onSelect={navigation.navigate}
            />
          )}
        >
          {tabs.map((tab) => {
            const TabScreen = TAB_SCREENS[tab];
            return (
              <Tabs.Screen key={tab} name={tab}>
                {() => <TabScreen device={device} />}
              </Tabs.Screen>
            );
          })}
        </Tabs.Navigator>
      )}
    </>
  );
}
