import type { Institution } from '@chalkline/domain/institutions';
import { palettes } from '@/constants/theme';
import { html, type Html } from '@/utils/html';
import { queryClient } from '../api/queries';
import { pictureQuery } from '../files/picture';
import { outputPdf } from './output';

export interface PrintedDocument {
  /** Also the file's name. */
  title: string;
  /** Each starts a new sheet, under the institution's heading. */
  pages: Html[];
  /** Leaves out the heading and the page margins, as a sheet of labels must. */
  bare?: boolean;
  css?: Html;
}

const { text, muted, inputBorder, page, solid, ink } = palettes.light;

const baseCss = html`<style>
  body {
    margin: 0;
    font:
      11pt/1.45 system-ui,
      sans-serif;
    color: ${text};
    overflow-wrap: break-word;
  }
  section + section {
    break-before: page;
  }
  header {
    display: flex;
    gap: 12pt;
    align-items: center;
    padding-bottom: 10pt;
    border-bottom: 2pt solid ${solid};
  }
  header img {
    max-height: 48pt;
    max-width: 96pt;
  }
  h1 {
    margin: 0;
    font-size: 17pt;
  }
  h2 {
    margin: 14pt 0 6pt;
    font-size: 13pt;
  }
  table {
    width: 100%;
    margin: 8pt 0;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 4pt 6pt;
    border: 0.5pt solid ${inputBorder};
    text-align: left;
    vertical-align: top;
  }
  th {
    background: ${page};
  }
  tr {
    break-inside: avoid;
  }
  .number {
    text-align: right;
    font-variant-numeric: tabular-nums;
    white-space: nowrap;
  }
  .muted {
    color: ${muted};
    font-size: 9pt;
  }
  .stamp {
    display: inline-block;
    padding: 2pt 10pt;
    border: 2pt solid;
    color: ${ink.danger};
    font-weight: bold;
  }
</style>`;

/** The one way to a PDF. Pages may use the classes `number`, `muted` and `stamp`. */
export async function printDocument(institution: Institution, { title, pages, bare, css }: PrintedDocument) {
  const { name, address, logoUrl } = institution;
  // A saved timetable still prints offline, without the logo.
  const logo = logoUrl && !bare && (await queryClient.fetchQuery(pictureQuery(logoUrl)).catch(() => null));
  const heading = html`<header>
    ${logo && html`<img src="${logo}" alt="" />`}
    <div>
      <h1>${name}</h1>
      <div class="muted">${address}</div>
    </div>
  </header>`;
  const marginMm = bare ? 0 : 14;
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          @page {
            size: A4;
            margin: ${marginMm}mm;
          }
        </style>
        ${baseCss}${css}
      </head>
      <body>
        ${pages.map((content) => html`<section>${!bare && heading}${content}</section>`)}
      </body>
    </html>`;
  await outputPdf(title, document.markup, marginMm);
}
