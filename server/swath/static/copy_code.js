const copyButton = document.getElementById('copy-code');

// The Clipboard API exists only on HTTPS. Without it, a tap on the code selects it.
copyButton.hidden = !navigator.clipboard;
copyButton.addEventListener('click', async () => {
  await navigator.clipboard.writeText(document.getElementById('code').textContent);
  copyButton.textContent = copyButton.dataset.copiedText;
});
