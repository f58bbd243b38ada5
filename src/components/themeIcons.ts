import {
  BookOpen,
  BriefcaseBusiness,
  Bus,
  FileText,
  GraduationCap,
  HeartPulse,
  House,
  type LucideIcon,
  MessagesSquare,
  Palette,
  Users,
  Wrench,
} from './icons';

const THEME_ICONS = new Map<string | undefined, LucideIcon>([
  ['briefcase-business', BriefcaseBusiness],
  ['bus', Bus],
  ['file-text', FileText],
  ['graduation-cap', GraduationCap],
  ['heart-pulse', HeartPulse],
  ['house', House],
  ['messages-square', MessagesSquare],
  ['palette', Palette],
  ['users', Users],
  ['wrench', Wrench],
]);

/** The icon with the Lucide name `iconName`, or a default for one that the app does not ship. */
export function getThemeIcon(iconName: string | undefined): LucideIcon {
  return THEME_ICONS.get(iconName) ?? BookOpen;
}
