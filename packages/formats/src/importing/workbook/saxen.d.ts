// saxen ships no types. These cover the part of its documented interface that is used here.
declare module 'saxen' {
  export class Parser {
    on(
      event: 'openTag',
      hook: (
        name: string,
        attributes: () => Record<string, string>,
        decode: unknown,
        selfClosing: boolean,
      ) => void,
    ): this;
    on(
      event: 'closeTag',
      hook: (name: string, decode: unknown, selfClosing: boolean) => void,
    ): this;
    on(event: 'text' | 'cdata', hook: (text: string) => void): this;
    on(event: 'error' | 'warn', hook: (error: Error) => void): this;
    write(xml: string): this;
    end(): Error | null;
  }
}
