import { createMenu, parsePhrases } from "./phrase-table";

export const dishes = createMenu(
  `Idli, Rava Idli, Medu Vada, Dahi Vada, Plain Dosa, Masala Dosa, Mysore Masala Dosa, Rava Dosa, Onion Rava Dosa,
  Paper Dosa, Set Dosa, Ghee Roast, Onion Uttapam, Tomato Uttapam, Upma, Ven Pongal, Poori Bhaji, Curd Rice,
  Lemon Rice, Bisi Bele Bath, Sambar, Rasam, Appam with Stew, Kerala Parotta, Chicken Chettinad, Fish Curry,
  Prawn Fry, Gobi 65, Kesari Bath, Payasam, Mysore Pak, Filter Coffee, Chai, Buttermilk, Badam Milk, Mineral Water 1L`,
);

export const phrases = parsePhrases(`
  do masala dosa aur ek chai => 2 Masala Dosa; 1 Chai
  teen plate idli => 3 Idli
  idli do plate => 2 Idli
  two plates of idly and one medhu vadai => 2 Idli; 1 Medu Vada
  char chai paanch idli => 4 Chai; 5 Idli
  che idli saat chai => 6 Idli; 7 Chai
  das dosa => 10 Plain Dosa
  do dosa => 2 Plain Dosa
  ek sada dosa => 1 Plain Dosa
  plane dosa => 1 Plain Dosa
  masala dosai => 1 Masala Dosa
  masaladosa => 1 Masala Dosa
  mysore masala dosa and masala dosa => 1 Mysore Masala Dosa; 1 Masala Dosa
  rawa dosa 2 onion rawa dosa 1 => 2 Rava Dosa; 1 Onion Rava Dosa
  rava idli rava dosa => 1 Rava Idli; 1 Rava Dosa
  masala dosa no onion rava dosa => 1 Masala Dosa; 1 Rava Dosa
  onion uthappam => 1 Onion Uttapam
  tomato oothappam => 1 Tomato Uttapam
  uppuma => 1 Upma
  one pongal => 1 Ven Pongal
  puri baji => 1 Poori Bhaji
  bisibele bath => 1 Bisi Bele Bath
  bisibelebath => 1 Bisi Bele Bath
  two butter milk => 2 Buttermilk
  two idli extra sambar => 2 Idli
  two idli and one extra sambhar => 2 Idli; 1 Sambar
  appam => 1 Appam with Stew
  two appam with stew => 2 Appam with Stew
  three kerala porotta one chicken chettinadu => 3 Kerala Parotta; 1 Chicken Chettinad
  chettinad chicken => 1 Chicken Chettinad
  prawns fry => 1 Prawn Fry
  gobhi sixty five two => 2 Gobi 65
  two cups of filter coffee less sugar => 2 Filter Coffee
  filter kaapi => 1 Filter Coffee
  for coffees => 4 Filter Coffee
  won upma tree chai => 1 Upma; 3 Chai
  2x ghee roast => 2 Ghee Roast
  ghee roast x 3 => 3 Ghee Roast
  two bottles of water => 2 Mineral Water 1L
  masala dosa crispy and a hot chai => 1 Masala Dosa; 1 Chai
  curd rice to go => 1 Curd Rice
  okay so they'll have the lemon rice and also rasam => 1 Lemon Rice; 1 Rasam
  ek aur chai => 1 Chai
  do aur chai => 2 Chai
  idli do aur chai teen => 2 Idli; 3 Chai
  mujhe do idli chahiye jaldi => 2 Idli
  दो मसाला डोसा और एक चाय => 2 Masala Dosa; 1 Chai
  तीन प्लेट इडली => 3 Idli
  मेदू वड़ा चार => 4 Medu Vada
  दो फ़िल्टर कॉफ़ी => 2 Filter Coffee
  एक मैसूर मसाला डोसा => 1 Mysore Masala Dosa
  कर्ड राइस और लेमन राइस => 1 Curd Rice; 1 Lemon Rice
  अनियन उत्तपम => 1 Onion Uttapam
  एक पेपर डोसा => 1 Paper Dosa
  फिश करी और प्रॉन फ्राई => 1 Fish Curry; 1 Prawn Fry
  छह इडली बिना चटनी => 6 Idli
  cheese masala dosa =>
  paneer dosa =>
  podi idli =>
  idli manchurian =>
  cold coffee =>
  tomato rice =>
  fish fry =>
  chicken 65 =>
  vada pav =>
  pepper dosa =>
  egg curry and two appam => 2 Appam with Stew
  पनीर डोसा =>
`);
