import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** Brand names by the index's own path, such as `brands/shop/supermarket`. */
type BrandsByKind = Record<string, string[]>;

interface IndexEntry {
  locationSet: { include?: unknown[] };
  matchNames?: string[];
  tags: Record<string, string | undefined>;
}

const BRAND_FILE = fileURLToPath(new URL('./.cache/brands.json', import.meta.url));

/** The four countries, their parts, and the UN regions that hold them (001 is the world). */
const SERVED = /^(?:(?:us|ca|mx|es|conus)(?:-|$)|001|003|019|021|150|419|eu$|northern.america)/i;
const KEPT =
  /^brands\/|^transit\/route\/(?:subway|train|light_rail)$|^operators\/(?:office\/(?:water_utility|energy_supplier)|power\/line|amenity\/(?:parking|hospital|clinic|car_sharing))$/;
const NAME_TAGS = /^(?:name|brand|short_name|official_name|operator|network)(?::(?:en|es|short))?$/;

function namesOf(kind: string, { tags, matchNames = [] }: IndexEntry): string[] {
  // A shop's operator is whoever runs it, and says nothing of what it sells.
  const isName = (tag: string) =>
    NAME_TAGS.test(tag) && (kind.startsWith('operators/') || !tag.startsWith('operator'));
  const tagged = Object.entries(tags).flatMap(([tag, name]) => (name && isName(tag) ? [name] : []));
  return [...tagged, ...matchNames].filter((name) => /^[\x20-\u024f’]+$/.test(name));
}

/** Reduces name-suggestion-index (12 MB) to the names seen in the US, Canada, Mexico and Spain. */
export function writeBrandFile(): void {
  const source = createRequire(import.meta.url).resolve(
    'name-suggestion-index/dist/json/nsi.min.json',
  );
  const { nsi } = JSON.parse(readFileSync(source, 'utf8')) as {
    nsi: Record<string, { items: IndexEntry[] }>;
  };

  // Its BSD licence asks that the notice travel with any copy of the data.
  const license = readFileSync(join(source, '../../../LICENSE.md'), 'utf8');

  const brands: BrandsByKind = {};
  for (const [kind, { items }] of Object.entries(nsi)) {
    if (!KEPT.test(kind)) continue;
    const served = items.filter(({ locationSet }) =>
      locationSet.include?.some((place) => typeof place === 'string' && SERVED.test(place)),
    );
    if (served.length) brands[kind] = [...new Set(served.flatMap((item) => namesOf(kind, item)))];
  }

  // Renamed into place, because several processes may start at once.
  const draft = `${BRAND_FILE}.${process.pid}`;
  mkdirSync(dirname(BRAND_FILE), { recursive: true });
  writeFileSync(draft, JSON.stringify({ license, brands }));
  renameSync(draft, BRAND_FILE);
}

/** A package ships with the file. A checkout that has not built it yet builds it here, once. */
export function readBrandFile(): BrandsByKind {
  if (!existsSync(BRAND_FILE)) writeBrandFile();
  return (JSON.parse(readFileSync(BRAND_FILE, 'utf8')) as { brands: BrandsByKind }).brands;
}
