/** A browser previews the very track that the call will send. */
export { OwnVideo as CameraPreview } from './own-video';
