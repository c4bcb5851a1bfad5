import JsBarcode from 'jsbarcode';
import type { Institution } from '@chalkline/domain/institutions';
import type { Copy } from '@chalkline/domain/library/books';
import { labelsPerSheet } from '@chalkline/domain/library/rules';
import { html, type Html } from '@/utils/html';
import { printDocument } from '../printing/document';

const quietZoneModules = 10;
const moduleWidthMm = 0.34;

const css = html`<style>
  section {
    display: grid;
    grid-template-columns: repeat(3, 63.5mm);
    grid-auto-rows: 33.9mm;
    column-gap: 2.5mm;
    justify-content: center;
    padding-top: 12.9mm;
  }
  .label {
    padding: 2.5mm;
    overflow: hidden;
    color: black;
    font-size: 7.5pt;
    line-height: 1.3;
    text-align: center;
  }
  .label div {
    overflow: hidden;
    white-space: nowrap;
    text-overflow: ellipsis;
  }
  .label svg {
    display: block;
    max-width: 100%;
    height: 14mm;
    margin: 1mm auto;
  }
  .label .code {
    font: bold 10pt monospace;
  }
</style>`;

function renderCode128(value: string): Html {
  // Given a plain object, JsBarcode fills in the modules as a string of ones and zeros.
  const target: { encodings?: { data: string }[] } = {};
  JsBarcode(target, value, { format: 'CODE128' });
  const modules = target.encodings?.map(({ data }) => data).join('') ?? '';
  const width = modules.length + 2 * quietZoneModules;
  const bars = [...modules.matchAll(/1+/g)].map(
    (bar) => html`<rect x="${quietZoneModules + bar.index}" width="${bar[0].length}" height="1" />`,
  );
  return html`<svg viewBox="0 0 ${width} 1" width="${width * moduleWidthMm}mm" preserveAspectRatio="none">
    ${bars}
  </svg>`;
}

/** `skipCount` leaves that many positions of the first sheet blank, for a partly used sheet. */
export function printLabels(institution: Institution, copies: Copy[], skipCount: number): Promise<void> {
  const cells = [
    ...Array.from({ length: skipCount }, () => html`<div></div>`),
    ...copies.map(
      ({ barcode, title }) =>
        html`<div class="label">
          <div>${institution.name}</div>
          ${renderCode128(barcode)}
          <div class="code">${barcode}</div>
          <div dir="auto">${title}</div>
        </div>`,
    ),
  ];
  const pages = Array.from(
    { length: Math.ceil(cells.length / labelsPerSheet) },
    (_, index) => html`${cells.slice(index * labelsPerSheet, (index + 1) * labelsPerSheet)}`,
  );
  return printDocument(institution, { title: 'Library labels', pages, bare: true, css });
}
