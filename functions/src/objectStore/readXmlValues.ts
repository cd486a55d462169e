/** Returns the text of each element named `tagName`, in document order. */
export async function readXmlValues(xml: string, tagName: string): Promise<string[]> {
  const { DomUtils, parseDocument } = await import('htmlparser2');
  const elements = DomUtils.getElementsByTagName(tagName, parseDocument(xml, { xmlMode: true }));
  return elements.map(element => DomUtils.textContent(element));
}
