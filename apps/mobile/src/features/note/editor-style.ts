import { type Colors, TYPE } from '@/config/theme';

const font = ({ fontWeight, fontSize, lineHeight }: (typeof TYPE)[keyof typeof TYPE], scale: number) =>
  `font: ${fontWeight} ${fontSize * scale}px/${lineHeight * scale}px Inter, system-ui, sans-serif;`;

/** The editor's style sheet. It is text, so that it can cross to a phone's web view and stays out of the first page. */
export const editorStyle = (colors: Colors, fontScale: number): string => `
  .ProseMirror {
    ${font(TYPE.body, fontScale)}
    position: relative;
    box-sizing: border-box;
    min-height: 100%;
    padding: 12px 16px;
    color: ${colors.text};
    caret-color: ${colors.primary};
    white-space: pre-wrap;
    white-space: break-spaces;
    overflow-wrap: anywhere;
    tab-size: 4em;
    font-variant-ligatures: none;
    -webkit-text-size-adjust: 100%;
  }
  .ProseMirror[contenteditable='true']:focus { outline: none; }
  .ProseMirror[contenteditable='false']:focus-visible { outline-offset: -2px; }
  .ProseMirror p { margin: 0 0 4px; }
  .ProseMirror h3 { ${font(TYPE.heading, fontScale)} margin: 12px 0 4px; }
  .ProseMirror h3:first-child { margin-top: 0; }
  .ProseMirror strong { font-weight: 700; }
  .ProseMirror ul, .ProseMirror ol { margin: 0; padding-left: 1.75em; }
  .ProseMirror ul { list-style: disc; }
  .ProseMirror ol { list-style: decimal; }
  .ProseMirror [data-placeholder]::before {
    content: attr(data-placeholder);
    position: absolute;
    padding-right: 16px;
    color: ${colors.muted};
    pointer-events: none;
  }
  .ProseMirror img.ProseMirror-separator { display: inline; border: none; margin: 0; }
`;
