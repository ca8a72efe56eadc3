import { z } from 'zod';
import { accessoriesAmong, ACCESSORY_IDS } from '../avatar/accessories';
import { AVATAR_PIXELS } from '../avatar/pixels';
import { BOARD_PERIODS } from '../rules/leaderboard';
import { personSchema, userSchema } from './accounts';
import { endpoint } from './endpoint';
import { citySchema, timeSchema } from './fields';
import { badgeSchema } from './scans';

const HEX_PIXELS = new RegExp(`^[0-9a-f]{${AVATAR_PIXELS}}$`);

export const saveAvatar = endpoint({
  method: 'PUT',
  path: '/me/avatar',
  summary: 'Replace your avatar; its accessories must be unlocked',
  body: z.strictObject({
    pixels: z.string().toLowerCase().regex(HEX_PIXELS, `Give ${AVATAR_PIXELS} hex digits`),
    accessories: z
      .array(z.enum(ACCESSORY_IDS, `Choose from ${ACCESSORY_IDS.join(', ')}`))
      .refine(
        (ids) => new Set(accessoriesAmong(ids).map(({ kind }) => kind)).size === ids.length,
        'Wear at most one hat, one pair of shades and one colour pack',
      )
      .default([]),
  }),
  reply: z.object({ user: userSchema }),
});

export const listBadges = endpoint({
  method: 'GET',
  path: '/me/badges',
  summary: 'Every badge, with when you earned it',
  reply: z.object({ badges: z.array(badgeSchema.extend({ earnedAt: timeSchema.nullable() })) }),
});

const boardRowSchema = personSchema.extend({
  /** Null for someone who is not on the board: hidden, or with no XP in the period. */
  rank: z.int().nullable(),
  xp: z.int(),
});
export type BoardRow = z.infer<typeof boardRowSchema>;

export const getLeaderboard = endpoint({
  method: 'GET',
  path: '/leaderboard',
  summary: "A city's board: your own XP live, other people's as of `countedUpTo`",
  query: z.object({
    city: citySchema,
    period: z.enum(BOARD_PERIODS, 'Choose week or all').default('week'),
  }),
  reply: z.object({
    rows: z.array(boardRowSchema),
    /** Null on any board but your home city's. */
    me: boardRowSchema.nullable(),
    countedUpTo: timeSchema,
  }),
});
