import type { NotificationKind } from '@oddjobs/core/api/notifications';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Flag from 'lucide-react-native/icons/flag';
import Gift from 'lucide-react-native/icons/gift';
import Hammer from 'lucide-react-native/icons/hammer';
import Handshake from 'lucide-react-native/icons/handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Scale from 'lucide-react-native/icons/scale';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Star from 'lucide-react-native/icons/star';
import Tag from 'lucide-react-native/icons/tag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { IconGlyph } from '../../ui/icon';
import type { StatusTone } from '../../ui/palette';

export type Destination =
  'job' | 'chat' | 'offer' | 'receipt' | 'earnings' | 'helperSettings' | 'ownProfile' | 'contact' | 'terms';

interface Kind {
  icon: IconGlyph;
  /** `warn` is for those that wait on the reader. */
  tone: StatusTone;
  opens: Destination | null;
}

export const kinds: Record<NotificationKind, Kind> = {
  matched: { icon: MapPin, tone: 'info', opens: 'job' },
  helpersFound: { icon: UsersRound, tone: 'info', opens: 'job' },
  message: { icon: MessageCircle, tone: 'info', opens: 'chat' },
  offered: { icon: Tag, tone: 'warn', opens: 'offer' },
  countered: { icon: ArrowLeftRight, tone: 'warn', opens: 'job' },
  counterAccepted: { icon: Handshake, tone: 'warn', opens: 'offer' },
  offerWithdrawn: { icon: CircleX, tone: 'neutral', opens: 'job' },
  offerDeclined: { icon: CircleX, tone: 'neutral', opens: 'job' },
  offerExpired: { icon: Hourglass, tone: 'neutral', opens: 'job' },
  notChosen: { icon: UsersRound, tone: 'neutral', opens: 'job' },
  booked: { icon: CalendarCheck, tone: 'good', opens: 'job' },
  pinMoved: { icon: MapPin, tone: 'warn', opens: 'job' },
  timeProposed: { icon: CalendarClock, tone: 'warn', opens: 'job' },
  timeAccepted: { icon: CalendarCheck, tone: 'good', opens: 'job' },
  timeDeclined: { icon: CalendarClock, tone: 'neutral', opens: 'job' },
  startsSoon: { icon: AlarmClock, tone: 'warn', opens: 'job' },
  arrived: { icon: DoorOpen, tone: 'warn', opens: 'job' },
  started: { icon: Hammer, tone: 'info', opens: 'job' },
  workDone: { icon: CircleCheck, tone: 'warn', opens: 'job' },
  completeReminder: { icon: AlarmClock, tone: 'warn', opens: 'job' },
  completed: { icon: IndianRupee, tone: 'good', opens: 'earnings' },
  completedForYou: { icon: CircleCheck, tone: 'good', opens: 'job' },
  cancelled: { icon: CircleX, tone: 'danger', opens: 'job' },
  expired: { icon: Hourglass, tone: 'neutral', opens: 'job' },
  refunded: { icon: Undo2, tone: 'info', opens: 'receipt' },
  moneyReturned: { icon: Undo2, tone: 'info', opens: 'receipt' },
  refundSent: { icon: Undo2, tone: 'good', opens: 'receipt' },
  refundFailed: { icon: TriangleAlert, tone: 'danger', opens: 'receipt' },
  transferRejected: { icon: TriangleAlert, tone: 'danger', opens: 'job' },
  tipped: { icon: Gift, tone: 'good', opens: 'earnings' },
  reviewed: { icon: Star, tone: 'info', opens: 'job' },
  disputeOpened: { icon: Scale, tone: 'danger', opens: 'job' },
  payoutSent: { icon: Landmark, tone: 'good', opens: 'earnings' },
  payoutFailed: { icon: TriangleAlert, tone: 'danger', opens: 'helperSettings' },
  payoutChanged: { icon: Landmark, tone: 'warn', opens: 'helperSettings' },
  idChecked: { icon: BadgeCheck, tone: 'good', opens: 'ownProfile' },
  idUnchecked: { icon: BadgeCheck, tone: 'neutral', opens: 'contact' },
  contentRemoved: { icon: ShieldAlert, tone: 'danger', opens: 'terms' },
  reportClosed: { icon: Flag, tone: 'info', opens: null },
  suspended: { icon: ShieldAlert, tone: 'danger', opens: 'contact' },
  reinstated: { icon: CircleCheck, tone: 'good', opens: null },
};
