/** Has the browser ask before the page closes with words unsaved. */
export function askBeforeLeaving(hasUnsaved: () => boolean): void {
  window.addEventListener('beforeunload', (event) => {
    if (hasUnsaved()) event.preventDefault();
  });
}
