import { Refusal } from '../http/refusal';

export function alreadyReviewed(): Refusal {
  return new Refusal('already_reviewed', 'A moderator has already dealt with this.');
}

export function ownCase(): Refusal {
  return new Refusal('forbidden', 'This one is about you, so another moderator must decide it.');
}
