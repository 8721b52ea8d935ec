/** Saves the content of `url`, a data URL or an object URL, as a browser download. */
export function downloadFile(url, fileName) {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}
