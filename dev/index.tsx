import './preview/coveredScreens.css';
import { registerRootComponent } from 'expo';
import { App } from '../App';
import { NetworkList } from './preview/NetworkList';
import { PreviewFrame } from './preview/PreviewFrame';
import { createPreviewServices } from './preview/previewServices';
import type { SimulatedNetwork } from './simulator/types';

const services = createPreviewServices();

function joinNetwork(network: SimulatedNetwork) {
  services.wifiService.currentNetwork = network;
}

function Preview() {
  return (
    <PreviewFrame sidePanel={<NetworkList onJoin={joinNetwork} />}>
      <App services={services} />
    </PreviewFrame>
  );
}

registerRootComponent(Preview);
