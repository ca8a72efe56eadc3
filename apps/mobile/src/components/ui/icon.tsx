import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { colour } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tint?: string;
}

/** Decoration only: whatever holds an icon carries the label. */
export function Icon({ name, size = 20, tint = colour.text }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={tint} aria-hidden />;
}
