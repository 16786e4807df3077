// An open sheet reacts to these on `document`: it would close, or take the focus back.
const ISOLATED_EVENTS = ['pointerdown', 'mousedown', 'click', 'keydown', 'focusin', 'focusout'];

/**
 * Shows `content` in a modal <dialog>, whose top layer lies above any open sheet. Resolves to true
 * for the "Done" button, and to false for "Cancel" or Escape.
 */
export function showDialog(title: string, content: HTMLElement): Promise<boolean> {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = title;
  dialog.style.cssText = `color-scheme: light dark; pointer-events: auto; width: 280px;
    border: 0; border-radius: 24px; padding: 24px; font: 15px/20px system-ui`;
  dialog.innerHTML = `
    <form method="dialog" style="display: grid; gap: 16px">
      <strong style="font-size: 18px"></strong>
      <div style="display: flex; flex-direction: row-reverse; gap: 12px">
        <button value="done" style="flex: 1; height: 44px; font: inherit">Done</button>
        <button formnovalidate style="flex: 1; height: 44px; font: inherit">Cancel</button>
      </div>
    </form>`;
  dialog.querySelector('strong')?.append(title);
  dialog.querySelector('div')?.before(content);
  for (const type of ISOLATED_EVENTS) {
    dialog.addEventListener(type, (event) => {
      event.stopPropagation();
    });
  }
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'done');
    });
  });
}
