import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import ClockCheck from 'lucide-react-native/icons/clock-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import Droplet from 'lucide-react-native/icons/droplet';
import Globe from 'lucide-react-native/icons/globe';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Signal from 'lucide-react-native/icons/signal';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Tablets from 'lucide-react-native/icons/tablets';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';

import {sizes} from './theme';
import {useColors} from './themeHooks';

const ICONS = {
  archive: Archive,
  archiveRestore: ArchiveRestore,
  batteryLow: BatteryLow,
  batteryMedium: BatteryMedium,
  bell: Bell,
  bellOff: BellOff,
  bluetooth: Bluetooth,
  bluetoothConnected: BluetoothConnected,
  bluetoothOff: BluetoothOff,
  bluetoothSearching: BluetoothSearching,
  calendar: Calendar,
  calendarCheck: CalendarCheck,
  chartColumn: ChartColumn,
  check: Check,
  chevronDown: ChevronDown,
  chevronLeft: ChevronLeft,
  chevronRight: ChevronRight,
  chevronUp: ChevronUp,
  circleAlert: CircleAlert,
  circleCheck: CircleCheck,
  circleX: CircleX,
  clock: Clock,
  clockCheck: ClockCheck,
  cloudOff: CloudOff,
  copy: Copy,
  droplet: Droplet,
  globe: Globe,
  heartHandshake: HeartHandshake,
  info: Info,
  logOut: LogOut,
  mail: Mail,
  mapPin: MapPin,
  packageOpen: PackageOpen,
  pencil: Pencil,
  pill: Pill,
  plus: Plus,
  refreshCw: RefreshCw,
  settings: Settings,
  share: Share,
  signal: Signal,
  skipForward: SkipForward,
  tablets: Tablets,
  trash: Trash,
  triangleAlert: TriangleAlert,
  undo: Undo2,
  user: User,
  users: Users,
  x: X,
};

export type IconName = keyof typeof ICONS;

type IconProps = {name: IconName; size?: number; color?: string};

/** Decorative: the text or control beside an icon carries its meaning. */
export const Icon = ({name, size = sizes.icon, color}: IconProps) => {
  const colors = useColors();
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={color ?? colors.text}
        strokeWidth={size > sizes.icon ? 1.5 : 2}
      />
    </View>
  );
};
