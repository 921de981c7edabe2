import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';
import { type ReactElement, useSyncExternalStore } from 'react';

import type { FakeDevice } from '../../fakes/createFakeDevice';

export function SystemBars({ device }: { device: FakeDevice }): ReactElement {
  const { isAirplaneMode } = useSyncExternalStore(device.settings.subscribe, device.settings.get);
  const NetworkIcon = isAirplaneMode ? Plane : Signal;
  return (
    <div aria-hidden data-system-ui>
      <div className="status-bar">
        <time>9:41</time>
        <NetworkIcon color="white" size={15} strokeWidth={3} />
        <BatteryFull color="white" size={20} />
      </div>
      <div className="home-indicator" />
    </div>
  );
}
