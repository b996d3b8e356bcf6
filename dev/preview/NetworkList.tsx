import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { SimulatedNetwork } from '../simulator/types';
import { listSimulatedNetworks } from './simulatedNetworks';

const POLL_INTERVAL_MS = 2000;

interface NetworkListProps {
  onJoin: (network: SimulatedNetwork) => void;
}

export function NetworkList({ onJoin }: NetworkListProps) {
  const [networks, setNetworks] = useState<SimulatedNetwork[]>([]);

  useEffect(() => {
    const refreshNetworks = () => void listSimulatedNetworks().then(setNetworks);
    refreshNetworks();
    const timer = setInterval(refreshNetworks, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View style={styles.list}>
      <Text style={styles.heading}>Simulated networks</Text>
      {networks.length === 0 && <Text style={styles.detail}>Waiting for the simulator…</Text>}
      {networks.map((network) => (
        <View key={network.port}>
          <Text selectable style={styles.ssid}>
            {network.ssid} · {network.name}
          </Text>
          <Text selectable style={styles.detail}>
            {network.password === '' ? 'Open network' : `Password: ${network.password}`}
          </Text>
          <Pressable role="button" onPress={() => onJoin(network)}>
            {({ pressed }) => (
              <Text style={[styles.link, pressed && styles.pressedLink]}>
                Join as if in the phone’s settings
              </Text>
            )}
          </Pressable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { width: 320, gap: 20 },
  heading: { color: 'white', fontSize: 20, fontWeight: '700' },
  ssid: { color: 'white', fontSize: 16, fontWeight: '600', lineHeight: 24 },
  detail: { color: 'white', fontSize: 15, lineHeight: 24 },
  link: { color: 'white', fontSize: 13, lineHeight: 22, textDecorationLine: 'underline' },
  pressedLink: { opacity: 0.5 },
});
