/** What a browser has in place of the share sheet. */
export function download(url, name) {
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
}
