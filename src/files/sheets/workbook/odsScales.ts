import type { Attributes } from './archive';

/** Styles inherit from one another, and in a damaged file may do so in a ring. */
const LONGEST_DESCENT = 10;

/** Finds the styles that show a number in thousands, as one that shows millimetres as metres does. */
export class Scales {
  private readonly factors = new Map<string | undefined, number>();
  private readonly sources = new Map<string | undefined, string | undefined>();
  private style: string | undefined;

  open(name: string, attributes: Attributes): void {
    if (name.endsWith('style')) {
      this.style = attributes['style:name'];
      this.sources.set(
        this.style,
        attributes['style:data-style-name'] ?? attributes['style:parent-style-name'],
      );
    } else if (name === 'number')
      this.factors.set(this.style, Number(attributes['number:display-factor']) || 1);
    // A format's first condition is for the numbers above zero.
    else if (name === 'map' && !this.sources.get(this.style)) {
      this.sources.set(this.style, attributes['style:apply-style-name']);
      this.factors.delete(this.style);
    }
  }

  of(style: string | undefined, depth = 0): number {
    if (!style || depth > LONGEST_DESCENT) return 1;
    return this.factors.get(style) ?? this.of(this.sources.get(style), depth + 1);
  }
}
