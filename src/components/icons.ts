// The package's index loads all 1,000 icons, so each is imported from its own file.
import Add from 'iconsax-react-native/dist/esm/Add';
import ArrowDown2 from 'iconsax-react-native/dist/esm/ArrowDown2';
import ArrowLeft2 from 'iconsax-react-native/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-native/dist/esm/ArrowRight2';
import ArrowUp2 from 'iconsax-react-native/dist/esm/ArrowUp2';
import Book from 'iconsax-react-native/dist/esm/Book';
import Bookmark from 'iconsax-react-native/dist/esm/Bookmark';
import Box from 'iconsax-react-native/dist/esm/Box';
import Calendar from 'iconsax-react-native/dist/esm/Calendar';
import CalendarAdd from 'iconsax-react-native/dist/esm/CalendarAdd';
import Camera from 'iconsax-react-native/dist/esm/Camera';
import ChartSquare from 'iconsax-react-native/dist/esm/ChartSquare';
import Clock from 'iconsax-react-native/dist/esm/Clock';
import CloseCircle from 'iconsax-react-native/dist/esm/CloseCircle';
import CloudCross from 'iconsax-react-native/dist/esm/CloudCross';
import Coffee from 'iconsax-react-native/dist/esm/Coffee';
import Crown from 'iconsax-react-native/dist/esm/Crown';
import Danger from 'iconsax-react-native/dist/esm/Danger';
import DirectInbox from 'iconsax-react-native/dist/esm/DirectInbox';
import DocumentDownload from 'iconsax-react-native/dist/esm/DocumentDownload';
import Drop from 'iconsax-react-native/dist/esm/Drop';
import Edit2 from 'iconsax-react-native/dist/esm/Edit2';
import ExportCurve from 'iconsax-react-native/dist/esm/ExportCurve';
import Eye from 'iconsax-react-native/dist/esm/Eye';
import EyeSlash from 'iconsax-react-native/dist/esm/EyeSlash';
import FingerScan from 'iconsax-react-native/dist/esm/FingerScan';
import Flash from 'iconsax-react-native/dist/esm/Flash';
import HambergerMenu from 'iconsax-react-native/dist/esm/HambergerMenu';
import Heart from 'iconsax-react-native/dist/esm/Heart';
import Home2 from 'iconsax-react-native/dist/esm/Home2';
import InfoCircle from 'iconsax-react-native/dist/esm/InfoCircle';
import Key from 'iconsax-react-native/dist/esm/Key';
import Location from 'iconsax-react-native/dist/esm/Location';
import Lock1 from 'iconsax-react-native/dist/esm/Lock1';
import Logout from 'iconsax-react-native/dist/esm/Logout';
import Messages2 from 'iconsax-react-native/dist/esm/Messages2';
import Minus from 'iconsax-react-native/dist/esm/Minus';
import More from 'iconsax-react-native/dist/esm/More';
import Notification from 'iconsax-react-native/dist/esm/Notification';
import Profile2User from 'iconsax-react-native/dist/esm/Profile2User';
import ProfileCircle from 'iconsax-react-native/dist/esm/ProfileCircle';
import Refresh2 from 'iconsax-react-native/dist/esm/Refresh2';
import RotateLeft from 'iconsax-react-native/dist/esm/RotateLeft';
import Routing from 'iconsax-react-native/dist/esm/Routing';
import Scan from 'iconsax-react-native/dist/esm/Scan';
import ScanBarcode from 'iconsax-react-native/dist/esm/ScanBarcode';
import SearchNormal1 from 'iconsax-react-native/dist/esm/SearchNormal1';
import Send2 from 'iconsax-react-native/dist/esm/Send2';
import Setting4 from 'iconsax-react-native/dist/esm/Setting4';
import ShieldTick from 'iconsax-react-native/dist/esm/ShieldTick';
import Sms from 'iconsax-react-native/dist/esm/Sms';
import Teacher from 'iconsax-react-native/dist/esm/Teacher';
import TickCircle from 'iconsax-react-native/dist/esm/TickCircle';
import Trash from 'iconsax-react-native/dist/esm/Trash';
import {FaceScanIcon} from './drawings/FaceScanIcon';

export const ICONS = {
  add: Add,
  bookmark: Bookmark,
  box: Box,
  calendar: Calendar,
  calendarAdd: CalendarAdd,
  camera: Camera,
  chart: ChartSquare,
  checkCircle: TickCircle,
  chevronDown: ArrowDown2,
  chevronLeft: ArrowLeft2,
  chevronRight: ArrowRight2,
  chevronUp: ArrowUp2,
  clock: Clock,
  closeCircle: CloseCircle,
  coffee: Coffee,
  crown: Crown,
  diary: Book,
  directions: Routing,
  drop: Drop,
  edit: Edit2,
  export: DocumentDownload,
  eye: Eye,
  eyeSlash: EyeSlash,
  faceScan: FaceScanIcon,
  filter: Setting4,
  fingerprint: FingerScan,
  flash: Flash,
  heart: Heart,
  home: Home2,
  inbox: DirectInbox,
  info: InfoCircle,
  key: Key,
  letter: Sms,
  location: Location,
  lock: Lock1,
  menu: HambergerMenu,
  messages: Messages2,
  minus: Minus,
  more: More,
  notification: Notification,
  offline: CloudCross,
  people: Profile2User,
  profile: ProfileCircle,
  qrCode: ScanBarcode,
  scan: Scan,
  search: SearchNormal1,
  send: Send2,
  share: ExportCurve,
  shield: ShieldTick,
  signOut: Logout,
  sync: Refresh2,
  teacher: Teacher,
  trash: Trash,
  undo: RotateLeft,
  warning: Danger,
};

export type IconName = keyof typeof ICONS;
