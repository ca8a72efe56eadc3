import { acceptFriend, removeFriend } from '@crowd/core';
import { transact } from '../db/transact';
import { notFound } from '../http/refusal';
import { route, type Route } from '../http/route';
import { blockRoutes } from './blocks';
import { endFriendship, findFriendship, saveFriendship } from './friendship';
import listFriends from './list-friends';
import reportPerson from './report-person';
import requestFriend from './request-friend';
import searchPeople from './search-people';
import { holdPeople } from './ties';

const accept = route(acceptFriend, ({ context, userId, params }) =>
  transact(context, async (work) => {
    await holdPeople(work.db, userId, [params.userId]);
    const request = await findFriendship(work.db, userId, params.userId);
    if (request?.status === 'accepted') return request;
    if (request?.requestedBy !== params.userId) throw notFound('request');
    await saveFriendship(work, { ...request, status: 'accepted' });
    return { status: 'accepted' } as const;
  }),
);

const remove = route(removeFriend, ({ context, userId, params }) =>
  transact(context, async (work) => {
    await holdPeople(work.db, userId, [params.userId]);
    await endFriendship(work, userId, params.userId);
  }),
);

export const friendRoutes: Route[] = [
  listFriends,
  searchPeople,
  requestFriend,
  accept,
  remove,
  reportPerson,
  ...blockRoutes,
];
