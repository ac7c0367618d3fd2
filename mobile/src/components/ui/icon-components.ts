// Each icon is imported from its own file because the package's index bundles all of them.
import ArrowLeft2 from 'iconsax-react-native/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-native/dist/esm/ArrowRight2';
import Box from 'iconsax-react-native/dist/esm/Box';
import Briefcase from 'iconsax-react-native/dist/esm/Briefcase';
import Calendar from 'iconsax-react-native/dist/esm/Calendar';
import Call from 'iconsax-react-native/dist/esm/Call';
import Camera from 'iconsax-react-native/dist/esm/Camera';
import CameraSlash from 'iconsax-react-native/dist/esm/CameraSlash';
import ChartSquare from 'iconsax-react-native/dist/esm/ChartSquare';
import Clock from 'iconsax-react-native/dist/esm/Clock';
import CloudCross from 'iconsax-react-native/dist/esm/CloudCross';
import Danger from 'iconsax-react-native/dist/esm/Danger';
import ExportCurve from 'iconsax-react-native/dist/esm/ExportCurve';
import Eye from 'iconsax-react-native/dist/esm/Eye';
import EyeSlash from 'iconsax-react-native/dist/esm/EyeSlash';
import Flag from 'iconsax-react-native/dist/esm/Flag';
import Flash from 'iconsax-react-native/dist/esm/Flash';
import Health from 'iconsax-react-native/dist/esm/Health';
import Home2 from 'iconsax-react-native/dist/esm/Home2';
import ImportCurve from 'iconsax-react-native/dist/esm/ImportCurve';
import InfoCircle from 'iconsax-react-native/dist/esm/InfoCircle';
import Key from 'iconsax-react-native/dist/esm/Key';
import Layer from 'iconsax-react-native/dist/esm/Layer';
import Lock1 from 'iconsax-react-native/dist/esm/Lock1';
import LogoutCurve from 'iconsax-react-native/dist/esm/LogoutCurve';
import Lovely from 'iconsax-react-native/dist/esm/Lovely';
import Mobile from 'iconsax-react-native/dist/esm/Mobile';
import Notification from 'iconsax-react-native/dist/esm/Notification';
import Profile2User from 'iconsax-react-native/dist/esm/Profile2User';
import Scan from 'iconsax-react-native/dist/esm/Scan';
import SearchNormal1 from 'iconsax-react-native/dist/esm/SearchNormal1';
import Setting2 from 'iconsax-react-native/dist/esm/Setting2';
import ShieldTick from 'iconsax-react-native/dist/esm/ShieldTick';
import TickCircle from 'iconsax-react-native/dist/esm/TickCircle';
import Teacher from 'iconsax-react-native/dist/esm/Teacher';
import Timer1 from 'iconsax-react-native/dist/esm/Timer1';
import Trash from 'iconsax-react-native/dist/esm/Trash';
import Unlock from 'iconsax-react-native/dist/esm/Unlock';
import User from 'iconsax-react-native/dist/esm/User';
import Wifi from 'iconsax-react-native/dist/esm/Wifi';

export const iconComponents = {
  back: ArrowLeft2,
  block: Box,
  calendar: Calendar,
  call: Call,
  camera: Camera,
  cameraOff: CameraSlash,
  chart: ChartSquare,
  check: TickCircle,
  clock: Clock,
  company: Briefcase,
  download: ImportCurve,
  error: InfoCircle,
  eye: Eye,
  eyeOff: EyeSlash,
  family: Lovely,
  flag: Flag,
  forward: ArrowRight2,
  health: Health,
  home: Home2,
  key: Key,
  layers: Layer,
  lock: Lock1,
  nfc: Wifi,
  notification: Notification,
  offline: CloudCross,
  people: Profile2User,
  person: User,
  phone: Mobile,
  scan: Scan,
  school: Teacher,
  search: SearchNormal1,
  settings: Setting2,
  shield: ShieldTick,
  signOut: LogoutCurve,
  timer: Timer1,
  torch: Flash,
  trash: Trash,
  unlock: Unlock,
  upload: ExportCurve,
  warning: Danger,
};
