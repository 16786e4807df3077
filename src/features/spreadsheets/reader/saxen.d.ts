/** The package has no types. These cover the hooks that `xml.ts` uses. */
declare module 'saxen' {
  type DecodeEntities = (text: string) => string;

  interface Hooks {
    openTag: (
      name: string,
      getAttributes: () => Record<string, string>,
      decodeEntities: DecodeEntities,
    ) => void;
    closeTag: () => void;
    text: (text: string, decodeEntities: DecodeEntities) => void;
  }

  export class Parser {
    on<Name extends keyof Hooks>(name: Name, hook: Hooks[Name]): this;
    /** Throws on malformed XML. */
    parse(xml: string): void;
  }
}
