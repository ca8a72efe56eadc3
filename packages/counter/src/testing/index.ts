export { FRAME_MS, type PanOptions, simulatePan } from './pan';
