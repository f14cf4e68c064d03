import type { ConfirmationRequest } from '@/services/platform/PlatformServices';

function createElement(tagName: string, properties: object, children: Node[] = []): HTMLElement {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** `buttonLabels` maps each return value to its label. Resolves to the pressed button's value. */
function showDialog(
  title: string,
  message: string,
  buttonLabels: Record<string, string>,
): Promise<string> {
  const buttons = Object.entries(buttonLabels).map(([value, textContent]) =>
    createElement('button', { value, textContent }),
  );
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = title;
  dialog.append(
    createElement('h2', { textContent: title }),
    createElement('p', { innerText: message }),
    createElement('form', { method: 'dialog' }, buttons),
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}

export async function requestConfirmation({
  title,
  message,
  cancelLabel,
  confirmLabel,
}: ConfirmationRequest): Promise<boolean> {
  return (
    (await showDialog(title, message, { cancel: cancelLabel, confirm: confirmLabel })) === 'confirm'
  );
}

export async function shareMessage(message: string): Promise<void> {
  await showDialog('Share', message, { close: 'Close' });
}
