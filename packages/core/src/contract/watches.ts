import { z } from 'zod';
import { endpoint } from './endpoint';
import { idParams } from './fields';
import { placeSummarySchema } from './places';

export const listWatches = endpoint({
  method: 'GET',
  path: '/me/watches',
  summary: 'The places that you watch, newest first',
  reply: z.object({ places: z.array(placeSummarySchema) }),
});

export const watchPlace = endpoint({
  method: 'PUT',
  path: '/places/:id/watch',
  summary: 'Be told when this place becomes quiet or packed',
  params: idParams,
});

export const unwatchPlace = endpoint({
  method: 'DELETE',
  path: '/places/:id/watch',
  summary: 'Stop watching this place',
  params: idParams,
});
