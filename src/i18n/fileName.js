/** A readable name for an exported file, without the characters that file systems refuse. */
export const fileName = (parts, extension) =>
  `${['Rooflamp', ...parts].map((part) => part.replace(/[\s,./\\:–]+/g, '-')).join('_')}.${extension}`;
