import { crowd, photograph, plain, play } from './painted-room';

export const film = (room, path) => path.map((position) => photograph(room, position));
export const readings = (pictures, playback?) =>
  play(pictures, playback).map((sweep) => sweep.reading);
export const last = (pictures, playback?) => readings(pictures, playback).at(-1);
export const counts = (pictures, playback?) =>
  readings(pictures, playback).map((reading) => reading.estimate?.count);
export const headingsOf = (path, lens = 52) =>
  path.map((position) => (position * lens + 200) % 360);

/** Three frames wide, with six people in each. */
export const hall = { people: crowd(18, 0, 3) };
export const BLACK = plain(2, 2, 2);
