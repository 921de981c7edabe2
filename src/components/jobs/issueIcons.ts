import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Dog from 'lucide-react-native/icons/dog';
import Hammer from 'lucide-react-native/icons/hammer';
import Lock from 'lucide-react-native/icons/lock';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';

export const ISSUE_ICONS = {
  gate_locked: Lock,
  dog: Dog,
  obstacle: TrafficCone,
  damage: Hammer,
  weather: CloudRain,
  other: CircleEllipsis,
} as const;
