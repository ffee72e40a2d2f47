const TOAST_MS = 6000;

/** Shows what a phone would hand to the system, such as the text for a share sheet. */
export function showToast(text: string): void {
  const toast = Object.assign(document.createElement('output'), { className: 'toast', textContent: text });
  document.body.append(toast);
  setTimeout(() => toast.remove(), TOAST_MS);
}
