/** Makes a multiline input in a browser start at one line and grow with its text, as on a phone. */
export function growTextAreas(): void {
  const style = document.createElement('style');
  style.textContent = 'textarea { field-sizing: content; }';
  document.head.append(style);
}
