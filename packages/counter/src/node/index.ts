export { countPath } from './count-path';
export { type CounterFolders, loadCounter } from './load-counter';
export { PictureError, readPicture } from './pictures';
