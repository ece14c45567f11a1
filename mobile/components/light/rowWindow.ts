/** What is taken for the height of a row that has never been drawn. */
const USUAL_HEIGHT = 64;
/** A key must find the row after the kept one, also past a header and a field. */
const NEIGHBOURS = 3;

/** A row that is drawn, after the room that stands for those before it which are not. */
interface DrawnRow {
  line: string;
  index: number;
  roomBefore: number;
}

/** A stretch of a list, from the top of its first row. */
export interface Span {
  from: number;
  to: number;
}

/** Knows how tall a list's rows are, and so which of them to draw. */
export class RowWindow {
  private readonly heights = new Map<string, number>();
  private kept: string | undefined;
  private seen = new Set<string>();

  measure(line: string, height: number): void {
    this.heights.set(line, height);
  }

  /** Has a row and its neighbours drawn wherever the list is scrolled to, in place of the last such. */
  keep(line: string): void {
    this.kept = line;
  }

  /** Keeps the rows in view drawn, however many lines come or go above them. */
  see(lines: Iterable<string>): void {
    this.seen = new Set(lines);
  }

  /** The rows within a span, the seen and kept ones and the `wanted` one, and the room after the last of them. */
  draw(lines: readonly string[], { from, to }: Span, wanted?: number) {
    const kept = this.kept === undefined ? -1 : lines.indexOf(this.kept);
    const isKept = (index: number) => kept >= 0 && Math.abs(index - kept) <= NEIGHBOURS;
    const rows: DrawnRow[] = [];
    let [top, room] = [0, 0];
    lines.forEach((line, index) => {
      const height = this.heights.get(line) ?? USUAL_HEIGHT;
      const inSpan = top + height >= from && top < to;
      if (inSpan || this.seen.has(line) || isKept(index) || index === wanted) {
        rows.push({ line, index, roomBefore: room });
        room = 0;
      } else room += height;
      top += height;
    });
    return { rows, roomAfter: room };
  }
}
