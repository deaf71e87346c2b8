import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import { useDirection } from '../../hooks/useLanguage';
import { colors } from '../../theme/colors';
import { MIRRORED } from '../../theme/layout';

export type IconName = ComponentProps<typeof Ionicons>['name'];

const POINTING_ICONS: IconName[] = ['chevron-back', 'chevron-forward', 'send', 'arrow-undo', 'log-out'];

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Screen readers skip an icon, so the control around it carries the label. */
export function Icon({ name, size = 22, color = colors.quiet }: Props): ReactNode {
  const isMirrored = useDirection() === 'rtl' && POINTING_ICONS.includes(name);
  return <Ionicons name={name} size={size} color={color} style={isMirrored && MIRRORED} aria-hidden />;
}
