/** The page can read local files, so text is never parsed as HTML. */
export function createElement<TTag extends keyof HTMLElementTagNameMap>(
  tagName: TTag,
  className: string,
  text = '',
): HTMLElementTagNameMap[TTag] {
  const element = document.createElement(tagName);
  element.className = className;
  element.textContent = text;
  return element;
}
