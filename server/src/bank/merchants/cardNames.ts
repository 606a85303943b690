import type { TermsByCategory } from './merchantCategory';

/**
 * What a map of shops cannot hold: online sellers, airlines, carriers, the short forms that card
 * networks use, and chains that the map files under several trades. These win over the brand file.
 */
export const CARD_NAMES: TermsByCategory = {
  groceries: `wholefds instacart amazon-fresh freshdirect hellofresh blue-apron shipt wm-supercenter
    kroger safeway albertsons publix meijer heb fred-meyer giant-eagle hy-vee wegmans 7-eleven oxxo
    rcss loblaw sobeys lcbo saq carrefour carref alcampo eroski dia consum soriana chedraui bodega-aurrera bod-aurrera
    superama la-comer cornershop`,
  dining: `uber-eats doordash dd-doordash grubhub postmates seamless skipthedishes just-eat glovo
    deliveroo rappi didi-food sbux mcdonalds`,
  transport: `uber ubr lyft cabify didi bolt-eu freenow blablacar lime bird-app zipcar shell esso
    exxon exxonmobil chevron bp petrocan repsol cepsa moeve galp pemex oxxo-gas costco-gas kroger-fuel
    impark parkmobile paybyphone spothero telpark easypark ezpass e-z-pass fastrak sunpass presto
    ventra clipper mta ttc stm translink emt tmb renfe cercanias metro-de metro-madrid metrobus capufe
    iave dmv`,
  home: 'home-depot homedepot lowes wayfair ikea canadian-tire cdn-tire leroy-merlin adt taskrabbit',
  utilities: `comcast xfinity spectrum att at-t verizon vzw vzwrlss tmobile cox-comm centurylink
    directv dish-network starlink mint-mobile google-fi coned pge rogers bell-canada bell-mobility bell-tv
    telus fido koodo shaw videotron cogeco enbridge fortisbc iberdrola endesa naturgy holaluz
    movistar telefonica vodafone orange jazztel yoigo masmovil digi pepephone aqualia canal-de-isabel
    cfe telmex telcel izzi totalplay megacable sacmex`,
  health: 'cvs walgreens rite-aid goodrx teladoc labcorp sanitas adeslas asisa dkv imss',
  shopping: `amazon amzn amz ebay etsy aliexpress alibaba temu shein zalando asos newegg zappos chewy
    mercado-libre wallapop vinted walmart target costco costco-wholesale costco-whse sams-club apple-store dollar-general dell lenovo vistaprint
    el-corte-ingles liverpool coppel`,
  entertainment: `netflix spotify hulu disney-plus hbo hbomax paramount peacock youtube google-youtube
    prime-video amazon-prime-video amazon-music audible itunes apl-itunes apple-music apple-com-bill crunchyroll
    twitch steam steamgames steampowered playstation xbox nintendo epic-games siriusxm pandora-media
    deezer dazn filmin vix ticketmaster stubhub seatgeek eventbrite fandango live-nation amc`,
  travel: `airbnb vrbo booking expedia hotels priceline hotwire kayak agoda trivago edreams despegar
    delta-air american-air united-air southwest-air southwes jetblue alaska-air spirit-air air-can
    air-canada westjet porter-air air-transat iberia vueling ryanair easyjet air-europa aeromexico
    volaris viva-aerobus lufthansa british-air air-france klm amtrak via-rail greyhound flixbus alsa
    ouigo iryo`,
  education: 'coursera udemy edx duolingo skillshare chegg pearson mcgraw-hill platzi uned unam',
};
