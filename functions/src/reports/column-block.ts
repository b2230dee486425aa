import { deflateSync, inflateSync } from 'node:zlib';

type Value = string | number | null;
type Cell = Value | Value[];
type Row = Record<string, Cell>;

/** With a `dictionary`, each value in `cells` is an index into it. */
type Column = [name: string, cells: Cell[], dictionary?: Value[]];

function mapCell(cell: Cell, mapValue: (value: Value) => Value): Cell {
  return Array.isArray(cell) ? cell.map(mapValue) : mapValue(cell);
}

function encodeColumn(name: string, cells: Cell[]): Column {
  const dictionary = [...new Set(cells.flat())];
  if (dictionary.every((value) => typeof value === 'number')) return [name, cells];
  const indexes = new Map(dictionary.map((value, index) => [value, index]));
  const getIndex = (value: Value) => indexes.get(value) as number;
  return [name, cells.map((cell) => mapCell(cell, getIndex)), dictionary];
}

/** Returns compressed JSON columns that hold each distinct string once. Rows share their keys. */
export function encodeBlock(rows: Row[]): Buffer {
  const columns = Object.keys(rows[0] ?? {}).map((name) =>
    encodeColumn(
      name,
      rows.map((row) => row[name] as Cell),
    ),
  );
  return deflateSync(JSON.stringify(columns));
}

export function decodeBlock(block: Buffer): Row[] {
  const columns: Column[] = JSON.parse(inflateSync(block).toString());
  const rows: Row[] = [];
  for (const [name, cells, dictionary] of columns) {
    const getValue = dictionary && ((index: Value) => dictionary[index as number] as Value);
    cells.forEach((cell, rowIndex) => {
      (rows[rowIndex] ??= {})[name] = getValue ? mapCell(cell, getValue) : cell;
    });
  }
  return rows;
}
