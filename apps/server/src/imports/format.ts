import { nameKey } from './words';

/** One row's text by field: trimmed, and empty where the file has none. */
export type Cells<Field extends string> = Record<Field, string>;

/** A row of a file, or why it is none. `label` lets a person find it: "row 7", "item 3". */
export type Entry<Field extends string> = { label: string; cells: Cells<Field> } | { label: string; problem: string };

/** Thrown to skip one row. The message says why. */
export class BadRow extends Error {}

/** What one kind of import reads. */
export interface Format<Field extends string, Row> {
  /** The names that each field goes by, best first. Case, accents, spaces and punctuation do not count. */
  readonly columns: Readonly<Record<Field, readonly string[]>>;
  /** The fields without which a row is not the header. */
  readonly required: readonly NoInfer<Field>[];
  /** The column names of a known layout that has no header, if this row is in it. */
  impliedHeader?(row: readonly string[]): readonly string[] | undefined;
  /** Whether a quoted cell may span lines. */
  readonly multiline: boolean;
  /** The items of a JSON document, each a flat object or the reason to skip it. Without this, JSON is refused. */
  jsonItems?(document: unknown): Iterable<object | string>;
  readonly maxBytes: number;
  readonly maxRows: number;
  /** `note` tells of something in a usable row that was left out. */
  toRow(cells: Cells<NoInfer<Field>>, note: (text: string) => void): Row;
}

/** For each field, the positions of the names that it goes by, best first. */
export type Layout<Field extends string> = readonly (readonly [Field, number[]])[];

export function layoutOf<Field extends string>(
  { columns }: Pick<Format<Field, unknown>, 'columns'>,
  names: readonly string[]
): Layout<Field> {
  const keys = names.map(nameKey);
  const positions = (name: string): number[] => [...keys.keys()].filter((index) => keys[index] === name);
  return (Object.keys(columns) as Field[]).map((field) => [field, columns[field].flatMap(positions)]);
}

/** Each field takes the first of its columns that is not empty. */
export function cellsOf<Field extends string>(layout: Layout<Field>, values: readonly string[]): Cells<Field> {
  const cells = {} as Cells<Field>;
  for (const [field, positions] of layout) {
    let text = '';
    for (const position of positions) text ||= values[position]?.trim() ?? '';
    cells[field] = text;
  }
  return cells;
}
