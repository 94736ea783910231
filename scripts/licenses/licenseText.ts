export interface LicenseText {
  /** One line per holder. Empty when the file names none. */
  copyright: string
  text: string
}

const COPYRIGHT_LINE = /^Copyright (\([cC]\)|©|\d{4})/
const HORIZONTAL_RULE = /^[-=]{3,}$/
const MIT_HEADING = /^[#( ]*(The )?MIT License( \(MIT\))?\)?$/i

/** Separates the copyright lines from the terms, and unwraps each paragraph for narrow screens. */
export function parseLicenseText(fileContent: string): LicenseText {
  const lines = fileContent.split('\n').map((line) => line.trim().replace(HORIZONTAL_RULE, ''))
  const paragraphs = lines
    .filter((line) => !COPYRIGHT_LINE.test(line) && !MIT_HEADING.test(line))
    .join('\n')
    .trim()
    .split(/\n{2,}/)
  return {
    copyright: lines.filter((line) => COPYRIGHT_LINE.test(line)).join('\n'),
    text: paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ')).join('\n\n'),
  }
}
