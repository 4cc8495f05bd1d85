// System fonts only: iOS loads no local assets when it prints.
export const printStyle = (page) => `
@page { size: ${page.width}pt ${page.height}pt; margin: 36pt; }
body { margin: 0; color: #1A1A1A; font: 9pt/1.35 system-ui, sans-serif;
  font-variant-numeric: tabular-nums; -webkit-print-color-adjust: exact; }
header { border-bottom: 2pt solid #1565C0; padding-bottom: 6pt; }
h1 { margin: 0; font-size: 18pt; }
header p { margin: 2pt 0 0; font-size: 11pt; }
h2 { margin: 14pt 0 4pt; color: #0D47A1; font-size: 12pt; break-after: avoid; }
dl { display: grid; grid-template-columns: repeat(4, 1fr); gap: 5pt; margin: 0; }
dl div { padding: 4pt 7pt; border: 0.5pt solid #C5CAD0; border-radius: 4pt; }
dt { color: #4A4F54; font-size: 8pt; }
dd { margin: 0; font-size: 12pt; font-weight: bold; }
table { width: 100%; margin-bottom: 10pt; border-collapse: collapse; break-inside: avoid; }
h2 + table { break-inside: auto; }
caption { padding: 3pt 0; font-size: 10pt; font-weight: bold; text-align: left; }
th, td { padding: 1.5pt 4pt; text-align: left; vertical-align: top; }
th { background: #E3F2FD; font-size: 8pt; vertical-align: bottom; }
tbody { border-bottom: 0.5pt solid #D5D9DD; break-inside: avoid; }
td.date, td.time, td.money, td.number { white-space: nowrap; }
.money, .number { text-align: right; }
.text { width: 26%; overflow-wrap: anywhere; }
.remark { padding: 0 4pt 2pt 16pt; color: #4A4F54; font-size: 8pt; white-space: pre-wrap;
  overflow-wrap: anywhere; }
.totals { border-top: 1pt solid #1A1A1A; border-bottom: 0; font-weight: bold; }
.warning { color: #8E1616; font-weight: bold; }
footer { margin-top: 12pt; color: #4A4F54; font-size: 8pt; }
`;
