// System fonts only: iOS loads no local assets when it prints.
export const printStyle = (page) => `
@page { size: ${page.width}pt ${page.height}pt; margin: 36pt; }
@page { @bottom-center { content: counter(page) " / " counter(pages); color: #4A4F54;
  font: 8pt system-ui, sans-serif; } }
body { margin: 0 1pt; color: #1A1A1A; font: 9pt/1.35 system-ui, sans-serif;
  font-variant-numeric: tabular-nums; -webkit-print-color-adjust: exact; }
header { border-bottom: 2pt solid #1565C0; padding-bottom: 6pt; }
h1 { margin: 0; font-size: 18pt; }
header p { margin: 2pt 0 0; font-size: 11pt; }
h2 { margin: 14pt 0 4pt; color: #0D47A1; font-size: 12pt; break-after: avoid; }
dl { display: grid; grid-template-columns: repeat(auto-fit, minmax(22%, 1fr)); gap: 5pt; margin: 0; }
dl div { padding: 4pt 6pt; border: 0.5pt solid #C5CAD0; border-radius: 4pt; }
dt { color: #4A4F54; font-size: 8pt; }
dd { margin: 0; font-size: 11pt; font-weight: bold; overflow-wrap: anywhere; }
aside { margin-top: 5pt; color: #4A4F54; font-size: 8pt; }
table { width: 100%; margin-bottom: 8pt; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 1.5pt 0.4em; text-align: left; vertical-align: top; overflow-wrap: anywhere; }
th { background: #E3F2FD; font-size: 0.89em; vertical-align: bottom; }
thead { break-inside: avoid; break-after: avoid; }
tbody { border-bottom: 0.5pt solid #D5D9DD; break-inside: avoid; }
td.date, td.time, td.money, td.number { white-space: nowrap; }
.money, .number { text-align: right; }
.caption { padding: 3pt 0; font-size: 10pt; font-weight: bold; }
.remark { padding: 0 4pt 2pt 16pt; color: #4A4F54; font-size: 8pt; white-space: pre-wrap; }
.long { break-inside: auto; }
.long tr:first-child { break-inside: avoid; break-after: avoid; }
.totals { border-top: 1.5pt solid #1A1A1A; border-bottom: 0; font-weight: bold; break-before: avoid; }
.grand { break-inside: avoid; break-before: avoid; }
.grand .totals { border-bottom: 3pt double #1A1A1A; }
.warning { color: #8E1616; font-weight: bold; }
`;
