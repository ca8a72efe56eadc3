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
  sureLogit: -0.93,
  sureLogitPerSize: 0.38,
  faintLogit: -1.85,
  faintSizePower: -0.77,
  faintGain: 1.64,
  marginBelow: 0.5,
  marginAbove: 0.6,
};
