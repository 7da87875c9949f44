import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from './text';
import { ICON_SIZE, useTheme } from './theme';

/** Import each from `lucide-react-native/icons/<name>`: the package's root brings in every icon. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
  filled?: boolean;
}

export function Icon({ glyph: Shape, tone = 'text', size = ICON_SIZE, filled }: IconProps) {
  const colour = useTheme()[tone];
  return (
    <Shape aria-hidden size={size} color={colour} fill={filled ? colour : 'none'} style={{ flexShrink: 0 }} />
  );
}
