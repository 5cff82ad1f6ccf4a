import escapeHtml from 'escape-html';

/** Markup that is safe to embed. Only the `html` template tag creates it. */
export interface SafeHtml {
  readonly markup: string;
}

type HtmlValue = string | number | SafeHtml | readonly SafeHtml[];

function renderValue(value: HtmlValue): string {
  if (typeof value !== 'object') return escapeHtml(String(value));
  return 'markup' in value ? value.markup : value.map(renderValue).join('');
}

/** A template tag that escapes every interpolated string, so that user text cannot become markup. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  return { markup: String.raw({ raw: literals }, ...values.map(renderValue)) };
}

/** Wraps `body` in a complete page for printing. `title` names the file and is not printed. */
export function buildPrintPage(title: string, body: SafeHtml): SafeHtml {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          @page { margin: 36pt; }
          body { margin: 0; color: #000; font: 10pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
          * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
          h1 { font-size: 17pt; margin: 0 0 6pt; }
        </style>
      </head>
      <body>${body}</body>
    </html>`;
}

/** Like `buildPrintPage`, with `title` as the heading. */
export function buildPrintDocument(title: string, body: SafeHtml): SafeHtml {
  return buildPrintPage(title, html`<h1>${title}</h1>${body}`);
}
