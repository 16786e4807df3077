export { getMissingMediaIds, uploadFile } from './api';
export { MediaImage } from './components/MediaImage';
export { PhotoPager } from './components/PhotoPager';
export { PhotoViewer } from './components/PhotoViewer';
export { storePhoto } from './storePhoto';
