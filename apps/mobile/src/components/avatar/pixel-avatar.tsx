import { AVATAR_SIDE } from '@crowd/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { avatarPaths, type Drawing } from '@/lib/avatar-paths';

interface Props {
  avatar: Drawing;
  /** A multiple of 8 keeps the pixels sharp. */
  size?: number;
  square?: boolean;
}

/** Decoration only: whatever holds an avatar names its owner. */
export function PixelAvatar({ avatar, size = 40, square }: Props): ReactElement {
  const borderRadius = square ? 0 : size / 4;
  return (
    <View aria-hidden style={{ width: size, height: size, borderRadius, overflow: 'hidden' }}>
      <Svg width={size} height={size} viewBox={`0 0 ${AVATAR_SIDE} ${AVATAR_SIDE}`}>
        {avatarPaths(avatar).map(([fill, path]) => (
          <Path key={fill} d={path} fill={fill} />
        ))}
      </Svg>
    </View>
  );
}
