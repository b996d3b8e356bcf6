import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function useBottomInset() {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  return {
    /** Zero inside a tab, where the tab bar already clears the home indicator. */
    padding: tabBarHeight === undefined ? insets.bottom : 0,
    /** The height under a footer's buttons that the keyboard may cover. */
    keyboardOverlap: tabBarHeight ?? insets.bottom,
  };
}
