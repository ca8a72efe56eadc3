export { dim, DISPLAY_GAMMA } from './dim';
export { FRAME_MS, type PanOptions, planPan, shoot, simulatePan } from './pan';
