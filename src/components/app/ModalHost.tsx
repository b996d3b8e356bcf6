import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { ModalCountContext } from '../../context/ModalCountContext';

/** Hosts sheets and dialogs, and hides what lies under them from the screen reader. */
export function ModalHost({ children }: { children: ReactNode }) {
  const [modalCount, setModalCount] = useState(0);
  return (
    <ModalCountContext value={setModalCount}>
      <Portal.Host>
        <View aria-hidden={modalCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </ModalCountContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
