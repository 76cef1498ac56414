import type { PdfViewerReport } from '@mvm/protocol';

/** How drawing a presented file went. An image has one page. */
export type DrawOutcome = Exclude<PdfViewerReport, { status: 'ready' }>;
