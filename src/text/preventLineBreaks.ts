/** Keeps a date or a duration on one line when the sentence around it wraps. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0')
}
