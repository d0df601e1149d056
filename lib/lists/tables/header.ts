import { type LengthUnit, normalizeMeasurementText } from '../../units';

/**
 * Lower case without accents. Where a header cell has words of several roles, the first role here wins:
 * "Total length" is `derived`, "Qty delivered" is `delivered` and "Profile length" is `length`.
 */
const ROLE_WORDS = {
  derived: `weight wt mass kg lb lbs gewicht gew masse poids peso price prijs preis prix precio cost bedrag betrag montant
    importe area oppervlak oppervlakte flache surface superficie stock voorraad handelslengte lagerlange rest reste backorder`,
  delivered:
    'delivered shipped supplied geleverd geliefert liefermenge livre livree livres entregado entregada servido servida',
  ordered: 'ordered besteld bestellt bestellmenge commande commandee cde cdee pedido pedida',
  total: 'total totaal totale tot gesamt ges summe',
  length: `length lengths len lgth lg lengte lengtes zaaglengte zaagmaat lange langen laenge zuschnitt zuschnittlange schnittlange
    einzellange sagelange fixlange longueur longueurs long longitud longitudes largo`,
  mark: 'mark marks merk posnummer posnr pos position positie posicion repere rep marca label tag',
  count:
    'aantal stuks stuk st anzahl anz stuck stueck stuckzahl stueckzahl stk stck pcs pieces piezas uds unidades count off nb nbre',
  quantity: 'quantity qty quant qnty amount hoeveelheid menge quantite qte cantidad cant ctd',
  grade:
    'grade quality spec kwaliteit staalsoort staalkwaliteit gute guete stahlgute stahlsorte werkstoff qualitat nuance qualite calidad grado',
  endCut:
    'mitre miter mitres cuts verstek zaaghoek gehrung sagewinkel schnittwinkel onglet coupe coupes inglete corte cortes',
  size: `size sizes dimension dimensions afmeting afmetingen maat abmessung abmessungen medida medidas dimensiones height width
    thickness wall diameter hoogte breedte dikte wanddikte hohe breite dicke starke wandstarke durchmesser hauteur largeur
    epaisseur diametre alto ancho espesor diametro process uitvoering ausfuhrung`,
  profile: 'profile profiles section shape type profiel profielen soort profil typ querschnitt perfil seccion tipo',
  angle: 'angle angles hoek winkel angulo',
  material: 'material materiaal matiere materiau mat',
  number: 'no nr n num number nummer numero id item ref code',
  description: `description designation name part member product omschrijving benaming naam onderdeel artikel bezeichnung
    benennung beschreibung bauteil libelle article nom descripcion designacion denominacion articulo concepto`,
  // A quantity in French, a name in Spanish.
  nombre: 'nombre',
  unit: 'unit uom eenheid eenh einheit me unite unidad',
  plate: 'plate plates plaat platen blech bleche tole toles chapa chapas',
};

export type ColumnRole = keyof typeof ROLE_WORDS;
export type HeaderCell = { role: ColumnRole | null; unit: LengthUnit | null };

const UNIT_WORDS: Record<LengthUnit, string> = {
  mm: 'mm millimeter millimeters millimetre millimetres milimetros',
  cm: 'cm centimeter centimeters centimetre centimetres centimetros',
  m: 'm mtr meter meters metern metre metres metros',
  ft: "ft feet foot '",
  in: 'in inch inches zoll pouces pulgadas "',
};
const MAX_HEADER_CELL_LENGTH = 60;

/** Returns a function that gives the first key of `wordLists` that has one of the words. */
function createClassifier<Key extends string>(wordLists: Record<Key, string>): (words: string[]) => Key | null {
  const entries = (Object.keys(wordLists) as Key[]).map((key) => ({
    key,
    known: new Set(wordLists[key].split(/\s+/)),
  }));
  return (words) => entries.find(({ known }) => words.some((word) => known.has(word)))?.key ?? null;
}

const findRole = createClassifier(ROLE_WORDS);
const findUnit = createClassifier(UNIT_WORDS);

function listWords(text: string): string[] {
  if (text.length > MAX_HEADER_CELL_LENGTH) return [];
  const plain = normalizeMeasurementText(text.replace(/([a-z]{2})([A-Z][a-z])/g, '$1 $2'))
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    // Before a word, "in" is a preposition and not the inch.
    .replace(/ in (?=[a-z])/g, ' ');
  return plain.match(/[a-z]+|(?<![a-z])['"](?![a-z])/g) ?? [];
}

export function readHeaderCell(text: string): HeaderCell {
  const words = listWords(text);
  return { role: findRole(words) ?? (words[0] === 'l' ? 'length' : null), unit: findUnit(words) };
}

/** The unit in a remark such as "All lengths in cm". */
export function findStatedUnit(text: string): LengthUnit | null {
  const words = /\d/.test(text) ? [] : listWords(text);
  const lengthWordIndex = words.findIndex((word) => findRole([word]) === 'length');
  return lengthWordIndex < 0 ? null : findUnit(words.slice(lengthWordIndex + 1, lengthWordIndex + 2));
}

/** Returns null unless the row names at least two kinds of column and holds no values. */
export function readHeader(cells: string[]): HeaderCell[] | null {
  if (cells.length < 2 || cells.some((cell) => /^\d+(?:$|[\s.,'"x])|^\S+ ?\d\d+$/.test(cell))) return null;
  const header = cells.map(readHeaderCell);
  const roles = new Set(header.map(({ role }) => role).filter((role) => role !== null));
  const namesNumbers = (['length', 'count', 'quantity', 'ordered', 'delivered'] as const).some((role) =>
    roles.has(role),
  );
  return roles.size >= 2 && namesNumbers ? header : null;
}
