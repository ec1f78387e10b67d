/** Stands in for a system screen. Resolves to the chosen label, or to null on Escape. */
export function showSystemDialog<Choice extends string>(
  title: string,
  choices: readonly Choice[],
): Promise<Choice | null> {
  const dialog = Object.assign(document.createElement('dialog'), {
    className: 'system-dialog',
    ariaLabel: title,
  });
  dialog.append(
    Object.assign(document.createElement('h2'), {textContent: title}),
    ...choices.map(choice =>
      Object.assign(document.createElement('button'), {
        textContent: choice,
        onclick: () => dialog.close(choice),
      }),
    ),
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(choices.find(choice => choice === dialog.returnValue) ?? null);
    };
  });
}
