declare module '@jscad/dxf-deserializer/DxfReader' {
  export interface DxfReader {
    /** The lines read so far in the last `write`. */
    line: number;
    error: Error | null;
    absorb(code: number, take: (reader: DxfReader, code: number, value: string) => void): void;
    /** Takes whole groups: an even number of lines, each with its line feed. */
    write(text: string): void;
  }
  export function reader(): DxfReader;
}
