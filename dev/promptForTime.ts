/** The browser's stand-in for Android's time picker. */
export function promptForTime(initialTime: string): Promise<string | null> {
  const dialog = document.createElement('dialog')
  dialog.innerHTML = `<form method="dialog">
    <input type="time" aria-label="Time" value="${initialTime}" required>
    <button value="confirm">OK</button>
    <button formnovalidate>Cancel</button>
  </form>`
  document.body.append(dialog)
  dialog.showModal()
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      const time = dialog.querySelector('input')?.value ?? null
      dialog.remove()
      resolve(dialog.returnValue === 'confirm' ? time : null)
    })
  })
}
