export { Child } from './child/child.ts';
export { serveParent } from './child/serve-parent.ts';
export { messageOf, Problem } from './problem.ts';
