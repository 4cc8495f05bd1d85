const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

/** The share sheet offers apps by type, so the type has to agree with the name's extension. */
export function fileTypeOf(name) {
  return FILE_TYPES[name.split('.').pop()];
}
