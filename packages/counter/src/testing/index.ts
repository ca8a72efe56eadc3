export { dim, DISPLAY_GAMMA } from './dim';
export { drawRoom } from './drawn-room';
export { FRAME_MS, type PanOptions, planPan, shoot, simulatePan } from './pan';
