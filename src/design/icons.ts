import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Archive from 'lucide-react-native/icons/archive';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Compass from 'lucide-react-native/icons/compass';
import Crown from 'lucide-react-native/icons/crown';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import History from 'lucide-react-native/icons/history';
import Hourglass from 'lucide-react-native/icons/hourglass';
import InfinityLoop from 'lucide-react-native/icons/infinity';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import Package from 'lucide-react-native/icons/package';
import Pause from 'lucide-react-native/icons/pause';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pencil from 'lucide-react-native/icons/pencil';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Star from 'lucide-react-native/icons/star';
import Syringe from 'lucide-react-native/icons/syringe';
import Target from 'lucide-react-native/icons/target';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';

export const ICONS = {
  alarmClock: AlarmClock,
  archive: Archive,
  bellOff: BellOff,
  bellRing: BellRing,
  calendar: Calendar,
  calendarCheck: CalendarCheck,
  calendarClock: CalendarClock,
  chart: ChartNoAxesColumn,
  check: Check,
  chevronDown: ChevronDown,
  chevronLeft: ChevronLeft,
  chevronRight: ChevronRight,
  circle: Circle,
  circleAlert: CircleAlert,
  circleCheck: CircleCheck,
  clock: Clock,
  cloudOff: CloudOff,
  compass: Compass,
  crown: Crown,
  fileText: FileText,
  flag: Flag,
  flame: Flame,
  history: History,
  hourglass: Hourglass,
  infinity: InfinityLoop,
  info: Info,
  lock: Lock,
  moon: Moon,
  package: Package,
  pause: Pause,
  penLine: PenLine,
  pencil: Pencil,
  personStanding: PersonStanding,
  play: Play,
  plus: Plus,
  rotateCcw: RotateCcw,
  search: Search,
  settings: Settings,
  skipForward: SkipForward,
  star: Star,
  syringe: Syringe,
  target: Target,
  trash: Trash2,
  triangleAlert: TriangleAlert,
  trophy: Trophy,
  x: X,
  zap: Zap,
};

export type IconName = keyof typeof ICONS;
