/**
 * Common menu words. Two different entries never match each other, however alike they sound: "cake" is not a
 * misheard "coke". Spellings joined by "/" are one word, and are listed only where the phonetic rules miss them.
 * A word that is absent from this list is still matched by sound.
 */
export const FOOD_WORDS = `
  veg/vegetable/veggie/vegetarian/vej/wedge/vejitebal vegan egg/eg anda/ande chicken murgh/murg/murgi mutton lamb
  beef pork ham bacon fish prawn crab duck meat keema/kheema/qeema gosht paneer/panner tofu soya/soy mushroom
  aloo/alu gobi/gobhi matar/mutter palak methi mooli malai makai corn chana chole/chola rajma dal/dhal/dahl/doll
  bhindi baingan/bengan gajar kaju badam pista kesar peas beans onion/aniyan/anian tomato potato garlic
  ginger/jinjar pepper paper chilli/chili/chile jeera/zeera pudina mint lemon melon lime mango orange/orenj apple
  pineapple/painappal/painepal banana berry cherry peach pear grape coconut chocolate/choklet vanilla/vanila
  butter batata cheese cream ghee curd dahi milk honey/hani salt sweet sour/saur/saar/sovar meetha
  naan/non/none/nun/naam roti paratha/parantha/parotta/porotta/parota/parathe/paranthe kulcha/kulche phulka
  puri/poori bhatura/bhature pav/pao/pow bun bread toast roast roll bowl ball wrap/rap papad/papadam/papar papdi/papri
  rice chawal biryani/biriani/briyani/biriyani pulao/pilaf/pilau khichdi/khichri bath/bhath pongal
  dosa/dosai/dose/dosha idli/idly vada/vadai/bada/vade/wara uttapam/uthappam/uttappa appam upma poha/pohe
  rava/rawa ragi sambar rasam medu/mendu mysore/maisur set neer podi puttu
  samosa/samose pakora/pakoda/pakode/pakore bhaji bhurji bonda boondi kachori chaat chaap chop chips bhel sev
  pani paan misal tikka tikki kebab/kabab/kabob seekh/sheekh/sikh/seek shami shahi kofta/kofte korma/kurma
  curry kadhi kadai/karahi/kadahi/karai handi tawa tadka/tarka makhani/makhni makhana masala tandoori
  lachha/laccha rumali/roomali missi saag sarson bharta fry/fried dry gravy grill steam boiled baked stuffed
  plain/plane/sada mix/mixed mini double special thali combo platter raita salad soup sauce salsa dip chutney
  noodles chowmein/chaumin manchurian manchow/manchau schezwan/szechuan/sichuan/shezwan/sezwan hakka momo spring
  pizza/pitza pita pasta pesto penne burger sandwich omelette/omelet/omlet/amlet cutlet puff pie tart taco
  nachos wings rings steak stick maggi waffle falafel caesar/ceasar/cesar/seezar
  tea chai/chaay/chaye coffee/kofi/copy/kaapi toffee latte mocha/moka cappuccino/kapuchino/kepechino lassi chaas/chaach
  shake juice soda water cola coke cocoa limca fanta sprite beer wine rum gin mojito/mohito jaljeera
  hot cold ice/iced green red white black brown blue fresh french
  cake pastry brownie cookie kulfi kheer halwa barfi/burfi ladoo/laddu peda jalebi rabri/rabdi jamun gulab
  rasgulla/rosogolla rasmalai falooda phirni payasam rose
  frankie sizzler shawarma burrito quesadilla panini sub slider bagel croissant muffin donut/doughnut pancake crepe
  biscuit pudding custard mousse sundae float frappe smoothie milkshake cooler sherbet/sharbat mocktail cocktail shot
  nuggets fingers bites strips popcorn lollipop patty/patties/pattice dumpling spaghetti macaroni lasagna/lasagne
  risotto stew shorba salan sabzi/sabji/subzi lababdar jalfrezi vindaloo kolhapuri chettinad/chettinadu afghani
  achari hyderabadi amritsari mughlai kashmiri goan/goa sukka bhuna pasanda meal bucket basket pickle achar jam
  syrup powder cone bar chilla/cheela thepla dhokla bhakri malpua
  galouti/galawati/galauti espresso/expresso medium/midiam piece/pc/pcs litre/liter/ltr/l gram/gm/g
`;
