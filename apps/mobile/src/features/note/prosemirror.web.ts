// All of ProseMirror is behind this one lazy import, which is fetched after joining. Anything that it shared with the
// call's own code, Metro would move into the first page, so nothing outside it may import ProseMirror but for types.
export { mountEditor } from './editor/mount';
export { Replica } from './replica';
