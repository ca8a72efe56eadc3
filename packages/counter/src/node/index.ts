export { type CounterFolders, loadCounter } from './load-counter';
export { listPictures, PICTURE_LIMITS, PictureError, readPicture } from './pictures';
