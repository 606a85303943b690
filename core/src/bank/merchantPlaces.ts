const listed = (names: string) => new Set(names.split(/\s+/).filter(Boolean));

/** States and provinces as card networks abbreviate them. `co` is left out: it is mostly "company". */
const REGIONS = listed(`
  al ak az ar ca ct dc de fl ga hi id il in ia ks ky la me md ma mi mn ms mo mt ne nv nh nj nm ny nc
  nd oh ok or pa pr ri sc sd tn tx ut vt va wa wv wi wy ab bc mb nb nl ns nt on pe qc sk yt jal qro
`);
const COUNTRIES = listed('us usa can canada mx mex mexico es esp espana spain');

/** Spanish and Mexican descriptors end in a city with no region after it. Written without spaces. */
const CITIES = listed(`
  madrid barcelona valencia sevilla zaragoza malaga murcia palma bilbao alicante cordoba valladolid
  vigo gijon granada acoruna vitoria elche oviedo pamplona santander almeria getafe burgos salamanca
  cdmx df ciudaddemexico ciudaddemex guadalajara gdl monterrey mty puebla tijuana queretaro merida
  zapopan cancun toluca chihuahua hermosillo saltillo mexicali aguascalientes morelia veracruz
  toronto montreal vancouver calgary edmonton ottawa winnipeg mississauga halifax scarborough
  newyork nyc brooklyn losangeles chicago houston phoenix philadelphia sanantonio sandiego dallas
  austin sanfrancisco seattle denver boston portland lasvegas miami atlanta saltlakecity
`);
const CITY_OPENERS = listed(`
  san santa los las el new fort ft st saint north south east west port palo long grand kansas
`);
/** After these a place is part of the name: "Hotel Granada", "University of Toronto", "Air Canada". */
const NEEDS_A_NAME = listed(`
  of de del the la el air hotel hostal bar cafe cafeteria restaurant restaurante farmacia pizza taxi
  metro parking universidad hospital clinica
`);

function cityLength(words: string[]): number {
  return [3, 2, 1].find((n) => n < words.length && CITIES.has(words.slice(-n).join(''))) ?? 0;
}

/** How many of a descriptor's last words say where the purchase was made. Words are lower case. */
export function placeLength(words: string[]): number {
  let end = words.length;
  const last = (back = 1) => words[end - back] ?? '';
  const drop = (count: number) => {
    if (count < end && !NEEDS_A_NAME.has(last(count + 1))) end -= count;
  };

  if (COUNTRIES.has(last())) drop(1);
  const hasRegion = end > 2 && REGIONS.has(last());
  if (hasRegion || (last() === 'co' && cityLength(words.slice(0, end - 1)) > 0)) end -= 1;

  const knownCity = cityLength(words.slice(0, end));
  if (knownCity > 0) drop(knownCity);
  else if (hasRegion) drop(end > 2 && CITY_OPENERS.has(last(2)) ? 2 : 1);
  return words.length - end;
}
