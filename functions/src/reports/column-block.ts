import { deserialize, serialize } from 'node:v8';
import { deflateSync, inflateSync } from 'node:zlib';

type Value = string | number | null;
type Cell = Value | Value[];
type Row = Record<string, Cell>;
type PackedNumbers = Uint16Array | Uint32Array | Float64Array;

interface StoredColumn {
  /** The values of every row, in order. With a `dictionary`, they are indexes into it. */
  values: PackedNumbers;
  dictionary?: Value[];
  /** For a column of lists, where each row's values end. */
  endIndexes?: PackedNumbers;
}

interface StoredBlock {
  rowCount: number;
  columns: Record<string, StoredColumn>;
}

/** Each of `columns` returns the cell of a row, so only the cells that are read are decoded. */
export interface Block<BlockRow> {
  rowCount: number;
  columns: { [Name in keyof BlockRow]: (rowIndex: number) => BlockRow[Name] };
}

/** Returns the narrowest typed array that holds `numbers` exactly. */
function packNumbers(numbers: number[]): PackedNumbers {
  const candidates = [new Uint16Array(numbers), new Uint32Array(numbers)];
  const isExact = (packed: PackedNumbers) => numbers.every((item, index) => item === packed[index]);
  return candidates.find(isExact) ?? new Float64Array(numbers);
}

function encodeColumn(cells: Cell[]): StoredColumn {
  let endIndex = 0;
  const endIndexes = cells.every((cell) => Array.isArray(cell))
    ? packNumbers(cells.map((cell) => (endIndex += cell.length)))
    : undefined;
  const values = cells.flat();
  if (values.every((value) => typeof value === 'number')) {
    return { values: packNumbers(values), endIndexes };
  }
  const dictionary = [...new Set(values)];
  const indexes = new Map(dictionary.map((value, index) => [value, index]));
  const valueIndexes = values.map((value) => indexes.get(value) as number);
  return { values: packNumbers(valueIndexes), dictionary, endIndexes };
}

function createCellReader({ values, dictionary, endIndexes }: StoredColumn) {
  const getValue = (index: number) =>
    (dictionary ? dictionary[values[index] as number] : values[index]) as Value;
  if (!endIndexes) return getValue;
  return (rowIndex: number) => {
    const list: Value[] = [];
    const endIndex = endIndexes[rowIndex] as number;
    for (let index = endIndexes[rowIndex - 1] ?? 0; index < endIndex; index++) {
      list.push(getValue(index));
    }
    return list;
  };
}

/** Returns compressed columns that hold each distinct string once. The rows have the same keys. */
export function encodeBlock(rows: Row[]): Buffer {
  const block: StoredBlock = { rowCount: rows.length, columns: {} };
  for (const name of Object.keys(rows[0] ?? {})) {
    block.columns[name] = encodeColumn(rows.map((row) => row[name] as Cell));
  }
  return deflateSync(serialize(block));
}

export function decodeBlock<BlockRow>(bytes: Buffer): Block<BlockRow> {
  const { rowCount, columns }: StoredBlock = deserialize(inflateSync(bytes));
  const readers = Object.entries(columns).map(([name, column]) => [name, createCellReader(column)]);
  return { rowCount, columns: Object.fromEntries(readers) };
}

export function listRows<BlockRow>({ rowCount, columns }: Block<BlockRow>): BlockRow[] {
  const readers = Object.entries<(rowIndex: number) => unknown>(columns);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    Object.fromEntries(readers.map(([name, getCell]) => [name, getCell(rowIndex)])),
  ) as BlockRow[];
}
