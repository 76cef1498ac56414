const KEPT_ADDRESS = /^(https?|mailto|tel):/i;

const all = (root: ParentNode, selector: string) => [...root.querySelectorAll(selector)];

/** An address as people write it in text. */
const bare = (address: string) => address.replace(KEPT_ADDRESS, '').replace(/^(\/\/)?(www\.)?|\/$/g, '');

function spellOut(link: Element): void {
  const address = link.getAttribute('href')?.trim() ?? '';
  const label = link.textContent.trim();
  if (label && KEPT_ADDRESS.test(address) && bare(label) !== bare(address)) link.after(` (${address})`);
}

function textOf(cell: Element): string {
  for (const block of all(cell, 'br, p, div, li, h1, h2, h3, h4, h5, h6')) block.replaceWith(' ', block, ' ');
  return cell.textContent.replace(/[ \t\r\n]+/g, ' ').trim();
}

/** A row of data becomes a line, with tabs as a spreadsheet reads them. One that only lays a page out keeps its blocks. */
function unfold(row: Element): void {
  const cells = [...row.children];
  const isData = cells.length > 1 && !row.querySelector('table');
  const holder = () => row.ownerDocument.createElement(isData ? 'pre' : 'div');
  const line = holder();
  if (isData) line.append(cells.map(textOf).join('\t'));
  else for (const cell of cells) line.appendChild(holder()).append(...cell.childNodes);
  // In a cell, since only there does it stay in its place when the table is read again.
  const cell = row.ownerDocument.createElement('td');
  cell.append(line);
  row.replaceChildren(cell);
}

/** The note has neither tables nor links, so what they say is turned into text before the rest is dropped. */
export function withoutTablesAndLinks(html: string): string {
  // Nothing in a template runs or loads.
  const template = document.createElement('template');
  template.innerHTML = html;
  const { content } = template;
  for (const hidden of all(content, 'table :is(style, script)')) hidden.remove();
  all(content, 'a').forEach(spellOut);
  all(content, 'tr').forEach(unfold);
  return template.innerHTML;
}
