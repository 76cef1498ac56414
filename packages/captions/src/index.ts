export { Child } from './child/child.ts';
export { serveParent } from './child/serve-parent.ts';
export { messageOf, Problem } from './problem.ts';
export { cachePath } from './downloads/cache-path.ts';
export { cached } from './downloads/cached.ts';
export { download } from './downloads/download.ts';
export { hubFile } from './downloads/hub-file.ts';
