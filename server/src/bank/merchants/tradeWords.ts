import type { TermsByCategory } from './merchantCategory';

// English and Spanish, without accents. Plurals are added by the lookup.

/** Words that say what a business does. */
export const TRADES: TermsByCategory = {
  groceries: `grocery groceries grocer supermarket supermkt supercenter supercentre foodmart food-mart
    minimart mini-mart food-market farmers-market meat-market fish-market butcher bakery bakeries
    produce greengrocer liquor creamery supermercado hipermercado minisuper abarrotes alimentacion
    ultramarinos panaderia carniceria fruteria verduleria pescaderia charcuteria tortilleria polleria
    cremeria vinoteca boulangerie epicerie`,
  dining: `restaurant resto cafe caffe coffee espresso roasters bistro brasserie diner eatery grill
    grille tavern pub taproom brewpub brewing brewery saloon steakhouse smokehouse bbq pizza pizzeria
    burger sandwich sushi ramen pho noodle dumpling taco burrito shawarma falafel kebab gyro bagel
    donut doughnut gelato ice-cream catering caterer takeout take-out cuisine buffet cafeteria
    trattoria ristorante osteria teahouse wings restaurante rte taqueria cerveceria taberna meson asador
    marisqueria mariscos cantina fonda churreria heladeria pasteleria tapas tortas antojitos parrilla
    hamburgueseria churrasqueria comedor neveria bocateria`,
  transport: `taxi taxicab cab limo limousine parking transit toll tollway turnpike fuel gasoline
    petroleum gas-station gas-bar service-station car-wash carwash automotive auto-parts auto-repair
    auto-body auto-service autobody tire towing muffler collision lube transportation rideshare
    gasolinera gasolina carburantes estacion-de-servicio estacionamiento aparcamiento parquimetro
    peaje autopista caseta autobus autobuses transporte neumaticos llantas refaccionaria autolavado
    taller-mecanico itv`,
  home: `hardware hdwe hdw lumber plumbing plumber roofing flooring furniture furnishing mattress
    paint tile carpet hvac heating locksmith landscaping landscape lawn nurseries garden-center
    garden-centre building-supply building-supplies building-materials home-improvement pest-control
    self-storage upholstery concrete masonry drywall fastener mortgage rent apartments
    property-management property-mgmt hoa ferreteria tlapaleria muebles muebleria bricolaje
    fontaneria plomeria cerrajeria carpinteria pinturas colchones vivero jardineria alquiler hipoteca
    arrendamiento comunidad-de-propietarios`,
  utilities: `utility utilities hydro electricity electric-co electric-company water-dept water-bill
    waterworks sewer natural-gas power-light broadband internet telecom telephone cable-tv
    waste-management electricidad aguas agua-potable gas-natural telefonia telecomunicaciones butano`,
  health: `pharmacy pharmacie pharma drugstore drug drugmart apothecary dental dentist dentistry
    orthodontics orthodontist dds clinic medical healthcare physician pediatrics dermatology
    optical optometry optometrist eyecare eye-care chiropractic chiropractor physio physiotherapy
    therapy urgent-care radiology surgery surgical orthopedic gym farmacia fcia parafarmacia clinica
    dentista health-service health-center health-centre medico medica optica fisioterapia consultorio psicologia ortopedia sanatorio gimnasio`,
  shopping: `boutique clothing apparel fashion shoe footwear jewelry jewellery jeweler jeweller
    bookstore bookshop books toy hobby hobbies gift florist floral flowers electronics computer
    stationery office-supply office-supplies art-supply art-supplies art-store music-store sporting-goods
    department-store dollar thrift cosmetics fabric textile costume uniform camera pet-supply
    libreria papeleria zapateria joyeria jugueteria perfumeria floristeria floreria merceria bazar
    ropa calzado regalos electronica`,
  entertainment: `cinema cineplex theatre theater movie museum zoo aquarium bowling arcade concert
    festival ticket box-office amusement orchestra symphony opera comedy karaoke billiards golf
    botanical entertainment cine teatro museo concierto entradas boletos boliche bolera discoteca
    espectaculos`,
  travel: `airline airways airlines motel hostel travel cruise vacation rent-a-car car-rental
    aerolinea aerolineas hostal viajes vuelos parador alquiler-de-coches renta-de-autos`,
  education: `tuition tutoring tutor preschool daycare montessori student-loan driving-school
    colegiatura matricula academia autoescuela guarderia idiomas`,
  salary: 'payroll salary wages paycheck direct-dep direct-deposit dir-dep nomina sueldo salario',
};

/** Places that host other trades: a hospital's café is dining, and its car park is transport. */
export const VENUES: TermsByCategory = {
  health: 'hospital hosp',
  travel: 'hotel hoteles inn resort suites lodge posada',
  education: `university univ college school academy faculty institute universidad colegio escuela
    instituto facultad`,
};

/** Words that count only when nothing surer is in the name. */
export const HINTS: TermsByCategory = {
  groceries: `market mkt food farm orchard fruit meat seafood wine vineyard winery beer cheese dairy
    mercado horno super hiper frutas carnes`,
  dining: `bar kitchen deli chicken thai tea juice lounge eats rest patisserie cocina comida pollo`,
  transport: 'auto motors garage gas petro rail railway ferry shuttle taller talleres',
  home: 'garden nursery tool appliance electrical lighting decor blinds hogar renta plant bolts',
  utilities: 'energy energia luz agua fibra',
  health: 'health wellness rx yoga doctor rehab salud laboratorio',
  shopping: `shop store outlet sport craft party photo music leather wear surplus beauty pet art frame
    candle shirt jewel furs tienda moda deportes almacenes`,
  entertainment: 'games gaming bowl lanes stadium arena',
  travel: 'tours flight',
  education: 'education learning training course educacion formacion curso',
};
