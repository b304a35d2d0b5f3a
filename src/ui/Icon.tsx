import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import Layers from 'lucide-react-native/icons/layers';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import Ruler from 'lucide-react-native/icons/ruler';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Scissors from 'lucide-react-native/icons/scissors';
import Scroll from 'lucide-react-native/icons/scroll';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTheme, type ColorName } from './theme';

const ICONS = {
  add: Plus,
  back: ArrowLeft,
  calendar: Calendar,
  check: Check,
  close: X,
  cloth: Scroll,
  copy: Copy,
  cut: Scissors,
  danger: OctagonAlert,
  delete: Trash,
  down: ChevronDown,
  edit: Pencil,
  export: Share,
  file: FileText,
  forward: ChevronRight,
  info: Info,
  loft: House,
  more: EllipsisVertical,
  notes: BookOpen,
  panels: Layers,
  print: Printer,
  projects: Sailboat,
  search: Search,
  settings: Settings,
  tools: Ruler,
  undo: Undo2,
  up: ChevronUp,
  warning: TriangleAlert,
};

/** A name from the set above, or an icon imported from `lucide-react-native/icons/…`. */
export type IconSource = keyof typeof ICONS | LucideIcon;

interface IconProps {
  icon: IconSource;
  size?: number;
  color?: ColorName;
}

const STYLE = { flexShrink: 0 };

export const Icon = memo(function Icon({ icon, size = 24, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  const Glyph = typeof icon === 'string' ? ICONS[icon] : icon;
  return <Glyph aria-hidden size={size} color={colors[color]} strokeWidth={2.25} style={STYLE} />;
});
