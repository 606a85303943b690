import { type MerchantCategory, termsOf } from './merchantCategory';

/** OpenStreetMap tag values, which name-suggestion-index files its brands under. */
const CATEGORY_OF_VALUE = new Map(
  termsOf({
    groceries: `supermarket convenience greengrocer butcher bakery deli dairy cheese seafood alcohol
      wine beverages frozen_food health_food confectionery chocolate nuts spices tea`,
    dining: 'restaurant fast_food cafe bar pub ice_cream pastry coffee',
    transport: `fuel charging_station parking car car_repair car_parts car_wash car_sharing tyres
      truck truck_repair motorcycle motorcycle_repair vehicle_inspection bicycle_rental services
      subway train light_rail`,
    home: `doityourself hardware trade furniture bed houseware household_linen interior_decoration
      garden_centre groundskeeping kitchen bathroom_furnishing paint flooring carpet tiles lighting
      doors curtain window_blind window_construction glaziery electrical electrician plumber painter
      carpenter cleaning locksmith pest_control storage_rental tool_hire plant_hire power_tools
      appliance vacuum_cleaner swimming_pool country_store moving_company`,
    utilities: 'telecommunication mobile_phone water_utility energy_supplier line gas',
    health: `pharmacy chemist optician hearing_aids medical_supply nutrition_supplements herbalist
      dentist doctors clinic hospital laboratory sample_collection physiotherapist dialysis
      audiologist counselling rehabilitation fitness_centre`,
    entertainment: `cinema theme_park bowling_alley amusement_arcade trampoline_park escape_game
      miniature_golf indoor_play karaoke_box casino ticket video sports_centre`,
    travel: 'hotel motel hostel caravan_site travel_agency car_rental',
    education: `school college university kindergarten childcare prep_school language_school
      music_school driving_school training`,
  }),
);

/** Shops that sell a service, or money, which no default category covers. */
const UNFILED_SHOPS = new Set(
  `money_lender pawnbroker gold_buyer bookmaker lottery funeral_directors hairdresser beauty massage
  tattoo laundry dry_cleaning rental repair outpost mall`.split(/\s+/),
);

/** The category for a path such as `brands/shop/supermarket`. Any other kind of shop is shopping. */
export function categoryOfKind(kind: string): MerchantCategory | null {
  const [, key, value = ''] = kind.split('/');
  const isGoods = key === 'shop' && !UNFILED_SHOPS.has(value);
  return CATEGORY_OF_VALUE.get(value) ?? (isGoods ? 'shopping' : null);
}

const USUAL_RANK = 3;
export const SIDELINE_RANK = 4;

const RANKS: [RegExp, number][] = [
  [/^(?:operators|transit)\//, SIDELINE_RANK + 1],
  [/\/(?:supermarket|department_store|wholesale|doityourself)$/, 0],
  [/\/fuel$/, 1],
  [/\/fast_food$/, 2],
  [
    /\/(?:convenience|pharmacy|optician|hearing_aids|alcohol|bakery|tyres|car_repair|car_wash|charging_station)$/,
    SIDELINE_RANK,
  ],
];

/** A supermarket chain also runs pharmacies and pumps. Under one name, the lowest rank wins. */
export const rankOfKind = (kind: string): number =>
  RANKS.find(([pattern]) => pattern.test(kind))?.[1] ?? USUAL_RANK;
