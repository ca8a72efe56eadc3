export { countPath } from './count-path';
export { type CounterFolders, loadCounter } from './load-counter';
export { listPictures, PictureError, readPicture } from './pictures';
