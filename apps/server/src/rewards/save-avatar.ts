import { accessoriesAmong, isUnlocked, saveAvatar } from '@crowd/core';
import { toUser, updateUser } from '../accounts/users';
import { transact } from '../db/transact';
import { Refusal } from '../http/refusal';
import { route } from '../http/route';

export default route(saveAvatar, ({ context, userId, body }) =>
  transact(context, async ({ db }) => {
    const worn = accessoriesAmong(body.accessories);
    // Checked after the write, whose lock keeps a void from taking the XP away meanwhile.
    const row = await updateUser(db, userId, {
      avatarPixels: body.pixels,
      avatarAccessories: worn.map(({ id }) => id),
      avatarUpdatedAt: new Date(context.clock.now()),
    });
    const locked = worn.find((accessory) => !isUnlocked(accessory, row.xp));
    if (!locked) return { user: toUser(context, row) };
    throw new Refusal('accessory_locked', `${locked.name} unlocks at ${locked.xpRequired} XP.`);
  }),
);
