import { extractText } from 'unpdf';

/** Returns the text of all pages of a PDF, with single spaces between its words. */
export async function readPdfText(bytes: Uint8Array): Promise<string> {
  const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}
