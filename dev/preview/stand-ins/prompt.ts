/** Shows a simulated system dialog, and resolves to the value of the button that closed it. */
export async function showPrompt(label: string, formHtml: string): Promise<string> {
  const dialog = document.createElement('dialog');
  dialog.className = 'lock-prompt';
  dialog.ariaLabel = label;
  dialog.innerHTML = formHtml;
  document.body.append(dialog);
  dialog.showModal();

  await new Promise((resolve) => dialog.addEventListener('close', resolve));
  dialog.remove();
  return dialog.returnValue;
}
