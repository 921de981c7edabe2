export function openHtmlInNewTab(html: string): void {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })));
}

export function downloadText(fileName: string, text: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = fileName;
  link.click();
}
