export interface Weighing {
  /** The logit at which a box of typical size is as likely a person as not. */
  sureLogit: number;
  sureLogitPerSize: number;
  /** The logit from which a box hints at a half-hidden person. */
  faintLogit: number;
  faintSizePower: number;
  /** The people that a faint box of typical size stands for in the densest crowd. */
  faintGain: number;
}

export interface Margins {
  /** How far the likely range reaches each way, in units of `spreadOf` the count. */
  marginBelow: number;
  marginAbove: number;
}

/** Every constant that was fitted to photos. `npm run bench:count:fit -- FOLDER` prints them. */
export const FITTED: Weighing & Margins = {
  sureLogit: -1,
  sureLogitPerSize: 0.43,
  faintLogit: -1.68,
  faintSizePower: -1.01,
  faintGain: 2.81,
  marginBelow: 0.49,
  marginAbove: 0.69,
};
