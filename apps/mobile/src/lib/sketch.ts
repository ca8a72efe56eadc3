import { fillPatch, paintLine, toggleAccessory, type Accessory, type Cell } from '@crowd/core';
import type { Drawing } from './avatar-paths';

type Tool = 'pen' | 'fill';

/** The pixel editor's state. One stroke, fill or change of accessory is one step of undo. */
interface Sketch {
  drawing: Drawing;
  earlier: Drawing[];
  tool: Tool;
  digit: string;
  /** The drawing as the pen came down, and the cell that it last touched. */
  stroke: { before: Drawing; at: Cell } | null;
}

export type SketchStep =
  | { type: 'touch' | 'drag'; cell: Cell }
  | { type: 'choose'; choice: Partial<Pick<Sketch, 'tool' | 'digit'>> }
  | { type: 'wear'; accessory: Accessory }
  | { type: 'undo' };

export function newSketch(drawing: Drawing): Sketch {
  return { drawing, earlier: [], tool: 'pen', digit: '7', stroke: null };
}

/** A stroke enters the history with its first real change, so an idle tap costs no undo. */
function withPixels(sketch: Sketch, pixels: string): Sketch {
  const { drawing, earlier, stroke } = sketch;
  if (pixels === drawing.pixels) return sketch;
  const isUnderWay = stroke !== null && stroke.before !== drawing;
  return {
    ...sketch,
    drawing: { ...drawing, pixels },
    earlier: isUnderWay ? earlier : [...earlier, drawing],
  };
}

export function sketchAfter(sketch: Sketch, step: SketchStep): Sketch {
  const { drawing, earlier, tool, digit, stroke } = sketch;
  const lifted = { ...sketch, stroke: null };
  switch (step.type) {
    case 'touch': {
      if (tool === 'fill') return withPixels(lifted, fillPatch(drawing.pixels, step.cell, digit));
      const down = { ...sketch, stroke: { before: drawing, at: step.cell } };
      return withPixels(down, paintLine(drawing.pixels, step.cell, step.cell, digit));
    }
    case 'drag': {
      if (!stroke) return sketch;
      const moved = { ...sketch, stroke: { ...stroke, at: step.cell } };
      return withPixels(moved, paintLine(drawing.pixels, stroke.at, step.cell, digit));
    }
    case 'choose':
      return { ...lifted, ...step.choice };
    case 'wear': {
      const accessories = toggleAccessory(drawing.accessories, step.accessory);
      return { ...lifted, drawing: { ...drawing, accessories }, earlier: [...earlier, drawing] };
    }
    case 'undo':
      return { ...lifted, drawing: earlier.at(-1) ?? drawing, earlier: earlier.slice(0, -1) };
  }
}

export function isSameDrawing(one: Drawing, other: Drawing): boolean {
  const worn = ({ accessories }: Drawing): string => [...accessories].sort().join();
  return one.pixels === other.pixels && worn(one) === worn(other);
}
