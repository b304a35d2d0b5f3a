import { type Grid, MOST_COLUMNS, UNCALCULATED } from '../grid';
import { type Archive, type Attributes, damaged, type XmlReader } from './archive';
import { builtInFormat, type NumberFormat, numberFormat } from './numberFormat';
import { figureOf, SheetBuilder } from './sheetBuilder';

const isOn = (flag: string | undefined) => flag === '1' || flag === 'true';

/** Excel writes a control character as `_x000D_`. */
const unescaped = (text: string) =>
  text.replace(/_x([\da-f]{4})_/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16))).trim();

/** `C7` is column 2 of row 7. */
function placeOf(reference: string) {
  let [column, at] = [0, 0];
  while (reference.charCodeAt(at) >= 65) column = 26 * column + reference.charCodeAt(at++) - 64;
  return { column: column - 1, row: Number(reference.slice(at)) };
}

/** The parts that a part points to. */
async function linksOf(archive: Archive, path: string) {
  const folder = path.replace(/[^/]*$/, '');
  const links: { id?: string; type: string; path: string }[] = [];
  await archive.read(`${folder}_rels/${path.slice(folder.length)}.rels`, {
    open(name, { Id: id, Type = '', Target = '' }) {
      const target = Target.startsWith('/') ? Target.slice(1) : folder + Target;
      if (name === 'Relationship') links.push({ id, type: Type.replace(/.*\//, ''), path: target });
    },
  });
  return links;
}

async function readBook(archive: Archive, path: string) {
  const sheets: { name: string; id?: string; hidden: boolean }[] = [];
  const book = { sheets, dayZero: Date.UTC(1899, 11, 30), awaitsCalculation: false };
  await archive.read(path, {
    open(name, attributes) {
      if (name === 'workbookPr' && isOn(attributes.date1904)) book.dayZero = Date.UTC(1904, 0, 1);
      if (name === 'calcPr') book.awaitsCalculation = isOn(attributes.fullCalcOnLoad);
      if (name !== 'sheet') return;
      const id = Object.entries(attributes).find(([key]) => key.endsWith(':id'))?.[1];
      sheets.push({ name: attributes.name ?? '', id, hidden: /hidden/i.test(attributes.state ?? '') });
    },
  });
  return book;
}

/** Gathers the text of `<t>` and `<v>`, but not that of a pronunciation guide. */
class CellText {
  value = '';
  private wanted = false;
  private inGuide = false;

  open(name: string) {
    if (name === 'rPh') this.inGuide = true;
    this.wanted = (name === 'v' || name === 't') && !this.inGuide;
  }

  text(text: string) {
    if (this.wanted) this.value += text;
  }

  close(name: string) {
    if (name === 'rPh') this.inGuide = false;
    this.wanted = false;
  }

  take(): string {
    const { value } = this;
    this.value = '';
    return value;
  }
}

function stringsReader(strings: string[]): XmlReader {
  const words = new CellText();
  return {
    open: (name) => words.open(name),
    text: (text) => words.text(text),
    close: (name) => (name === 'si' ? void strings.push(unescaped(words.take())) : words.close(name)),
  };
}

function stylesReader(formats: NumberFormat[], dayZero: number): XmlReader {
  const known = new Map<string, NumberFormat>();
  let list = '';
  return {
    open(name, { numFmtId = '0', formatCode = '' }) {
      if (/^(numFmts|cellStyleXfs|cellXfs|dxfs)$/.test(name)) list = name;
      if (list === 'numFmts' && name === 'numFmt') known.set(numFmtId, numberFormat(formatCode, dayZero));
      if (list === 'cellXfs' && name === 'xf')
        formats.push(known.get(numFmtId) ?? numberFormat(builtInFormat(Number(numFmtId)), dayZero));
    },
  };
}

/** What is saved of a cell. `value` is undefined where it has none at all. */
type CellReader = (attributes: Attributes, value: string | undefined, isFormula: boolean) => string;

function sheetReader(builder: SheetBuilder, textOf: CellReader): XmlReader {
  const words = new CellText();
  let cells: string[] = [];
  let cell: Attributes = {};
  let [row, column, hidden, isFormula, hasValue] = [0, 0, false, false, false];
  return {
    open(name, attributes) {
      words.open(name);
      if (name === 'c') {
        cell = attributes;
        column = attributes.r ? placeOf(attributes.r).column : column + 1;
        isFormula = hasValue = false;
      } else if (name === 'v' || name === 'is') hasValue = true;
      else if (name === 'f') isFormula = true;
      else if (name === 'row') {
        const next = Number(attributes.r ?? row + 1);
        if (!(next > row)) throw damaged();
        [row, column, cells, hidden] = [next, -1, [], isOn(attributes.hidden)];
      } else if (name === 'col' && isOn(attributes.hidden))
        builder.hideColumns(Number(attributes.min) - 1, Number(attributes.max) - Number(attributes.min) + 1);
      else if (name === 'mergeCell') {
        const [from, to] = (attributes.ref ?? '').split(':').map(placeOf);
        if (from && to) builder.merge({ column: from.column, top: from.row, bottom: to.row });
      }
    },
    text: (text) => words.text(text),
    close(name) {
      words.close(name);
      if (name === 'row') builder.addLine(row, cells, hidden);
      if (name !== 'c') return;
      const text = textOf(cell, hasValue ? words.take() : undefined, isFormula);
      if (text && column < MOST_COLUMNS) cells[column] = text;
    },
  };
}

/** Null for an archive that is some other Office document. */
export async function readXlsx(archive: Archive): Promise<Grid[] | null> {
  const path = (await linksOf(archive, '')).find(({ type }) => type === 'officeDocument')?.path ?? '';
  if (!/workbook[^/]*\.xml$/i.test(path)) return null;
  const { sheets, dayZero, awaitsCalculation } = await readBook(archive, path);
  const links = await linksOf(archive, path);
  const [strings, formats]: [string[], NumberFormat[]] = [[], []];
  for (const link of links.filter((each) => archive.has(each.path))) {
    if (link.type === 'sharedStrings') await archive.read(link.path, stringsReader(strings));
    if (link.type === 'styles') await archive.read(link.path, stylesReader(formats, dayZero));
  }

  const textOf: CellReader = ({ t: type = 'n', s: style = '0' }, value, isFormula) => {
    // A program that cannot calculate saves a formula with no result, or with 0 and a request to calculate.
    const isBlank = value === undefined || (value === '' && type !== 'str');
    if (isFormula && (isBlank || (awaitsCalculation && value === '0'))) return UNCALCULATED;
    if (!value) return '';
    if (type === 'n') return (formats[Number(style)] ?? figureOf)(Number(value));
    if (type === 'b') return isOn(value) ? 'TRUE' : 'FALSE';
    if (type === 'd') return value.slice(0, 10);
    const text = type === 's' ? strings[Number(value)] : unescaped(value);
    if (text === undefined) throw damaged();
    return text;
  };

  const builder = new SheetBuilder();
  const linked = new Map(links.map((link) => [link.id, link]));
  for (const { name, id, hidden } of sheets) {
    const link = linked.get(id);
    if (link?.type !== 'worksheet') continue;
    await archive.read(link.path, sheetReader(builder, textOf));
    builder.endSheet(name, hidden);
  }
  return builder.sheets;
}
