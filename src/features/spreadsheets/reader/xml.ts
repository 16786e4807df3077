import { strFromU8 } from 'fflate';
import { Parser } from 'saxen';

/** Names have no namespace prefix. */
export interface XmlElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  /** The text directly inside the element. */
  text: string;
}

function removePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/**
 * Calls `visit` with each element of `part` that has one of `names`, and its descendants. The rest
 * of the document is not kept in memory. An undefined `part` has no elements.
 */
export function visitElements(
  part: Uint8Array | undefined,
  names: string[],
  visit: (element: XmlElement) => void,
): void {
  if (!part) return;
  const openElements: XmlElement[] = [];
  new Parser()
    .on('openTag', (qualifiedName, getAttributes, decodeEntities) => {
      const name = removePrefix(qualifiedName);
      if (openElements.length === 0 && !names.includes(name)) return;
      const element: XmlElement = { name, attributes: {}, children: [], text: '' };
      for (const [key, value] of Object.entries(getAttributes())) {
        element.attributes[removePrefix(key)] = decodeEntities(value);
      }
      openElements.at(-1)?.children.push(element);
      openElements.push(element);
    })
    .on('text', (text, decodeEntities) => {
      const element = openElements.at(-1);
      if (element) element.text += decodeEntities(text);
    })
    .on('closeTag', () => {
      const element = openElements.pop();
      if (element && openElements.length === 0) visit(element);
    })
    .parse(strFromU8(part));
}

/** Returns the elements of `part` that have `name`. */
export function listElements(part: Uint8Array | undefined, name: string): XmlElement[] {
  const elements: XmlElement[] = [];
  visitElements(part, [name], (element) => elements.push(element));
  return elements;
}

export function listDescendants({ children }: XmlElement, name: string): XmlElement[] {
  return children.flatMap((child) => (child.name === name ? child : listDescendants(child, name)));
}
