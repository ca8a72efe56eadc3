import { ACCESSORIES } from '@crowd/core';
import { isSameDrawing, newSketch, sketchAfter } from './sketch';

const BLANK = { pixels: '0'.repeat(256), accessories: [] };
const touch = (x, y) => ({ type: 'touch', cell: { x, y } });
const drag = (x, y) => ({ type: 'drag', cell: { x, y } });
const choose = (choice) => ({ type: 'choose', choice });
const UNDO = { type: 'undo' };
const after = (...steps) => steps.reduce(sketchAfter, newSketch(BLANK));

test('a whole stroke is one step of undo', () => {
  const strokes = [touch(0, 0), drag(2, 0), drag(3, 0), touch(5, 0), drag(6, 0)];
  expect(after(...strokes).drawing.pixels.slice(0, 8)).toBe('77770770');
  expect(after(...strokes, UNDO).drawing.pixels.slice(0, 8)).toBe('77770000');
  expect(after(...strokes, UNDO, UNDO, UNDO).drawing).toEqual(BLANK);
});

test('a stroke that starts on its own colour can be undone, and an idle tap is no step', () => {
  expect(after(touch(0, 0), touch(0, 0)).earlier).toHaveLength(1);
  const sketch = after(touch(0, 0), touch(0, 0), drag(2, 0), UNDO);
  expect(sketch.drawing.pixels.slice(0, 3)).toBe('700');
});

test('a finger that slides after a fill draws nothing more', () => {
  const wall = [touch(1, 0), drag(1, 15)];
  const sketch = after(...wall, choose({ tool: 'fill', digit: 'a' }), touch(0, 0), drag(5, 0));
  expect(sketch.drawing.pixels.slice(0, 6)).toBe('a70000');
});

test('putting a hat on and off again leaves nothing to save', () => {
  const wear = { type: 'wear', accessory: ACCESSORIES[0] };
  expect(isSameDrawing(after(wear).drawing, BLANK)).toBe(false);
  expect(isSameDrawing(after(wear, wear).drawing, BLANK)).toBe(true);
});
